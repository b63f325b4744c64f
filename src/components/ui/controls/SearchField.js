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
      <AppIcon name="magnify" color="onSurfaceVariant" />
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
      {value !== '' && <IconAction icon="close" label={t('search.clear')} onPress={clearQuery} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: TOUCH_TARGET,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
}));
