import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { FONT_FAMILIES, MAX_COMPACT_FONT_SCALE, TOUCH_TARGET } from '../../../theme';

const PAPER_MODES = { filled: 'contained', tonal: 'contained-tonal', text: 'text' };

/** `emphasis` is 'filled' (one per screen), 'tonal' or 'text'. `grows` fills a row's free space. */
export default function ActionButton({
  label,
  emphasis = 'filled',
  grows = false,
  onPress,
  style,
  ...buttonProps
}) {
  return (
    <Button
      mode={PAPER_MODES[emphasis]}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      compact={grows}
      style={[styles.button, grows && styles.growing, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      accessibilityLabel={label}
      onPress={() => onPress()}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET / 2, maxWidth: '100%' },
  growing: { flexGrow: 1, flexShrink: 1 },
  content: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1, fontFamily: FONT_FAMILIES.semiBold, fontSize: 16 },
});
