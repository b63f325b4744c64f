import { useRef } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { createStyleHook, SPACING, TOUCH_TARGET } from '../../../theme';
import { useI18n } from '../hooks';
import { AppIcon } from '../icons';
import IconAction from './IconAction';

export default function SearchField({ label, value, onChange, autoFocus = false }) {
  const { t } = useI18n();
  const styles = useStyles();
  const inputRef = useRef(null);

  function clearQuery() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.container}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        contentStyle={styles.text}
        outlineStyle={styles.outline}
        onChangeText={onChange}
      />
      <View style={styles.icon}>
        <AppIcon name="magnify" color="onSurfaceVariant" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconAction icon="close" label={t('search.clear')} onPress={clearQuery} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { justifyContent: 'center' },
  input: { height: TOUCH_TARGET, backgroundColor: colors.surface },
  text: { marginHorizontal: SPACING.xxl },
  outline: { borderRadius: TOUCH_TARGET / 2 },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
