import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { createStyleHook, FONT_FAMILIES, SPACING, TOUCH_TARGET } from '../../../theme';
import { useI18n } from '../hooks';
import { AppIcon } from '../icons';
import IconAction from './IconAction';

export default function SearchField({ label, value, onChange, autoFocus = false }) {
  const { t } = useI18n();
  const theme = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);

  function clearQuery() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.bar}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.onSurfaceVariant}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        enterKeyHint="search"
        value={value}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.input}
        onChangeText={onChange}
      />
      <View style={styles.icon}>
        <AppIcon name="magnify" color="onSurfaceVariant" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconAction icon="close" label={t('search.clear')} onPress={clearQuery} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { justifyContent: 'center' },
  icon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
}));
