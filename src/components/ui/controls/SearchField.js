import { useRef } from 'react';
import { Searchbar, useTheme } from 'react-native-paper';
import { createStyleHook, TOUCH_TARGET } from '../../../theme';
import { useI18n } from '../hooks';
import IconAction from './IconAction';

export default function SearchField({ label, value, onChange, autoFocus = false }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);

  const focusInput = () => inputRef.current.focus();

  function clearQuery() {
    onChange('');
    focusInput();
  }

  return (
    <Searchbar
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      searchAccessibilityLabel={t('search.startTyping')}
      icon="magnify"
      value={value}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      style={styles.bar}
      inputStyle={styles.input}
      // Paper's own clear button stays reachable by a screen reader while it is invisible.
      right={() =>
        value !== '' && <IconAction icon="close" label={t('search.clear')} onPress={clearQuery} />
      }
      onIconPress={focusInput}
      onChangeText={onChange}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderWidth: 1, borderColor: colors.outline },
  input: { minHeight: TOUCH_TARGET, color: colors.onSurface },
}));
