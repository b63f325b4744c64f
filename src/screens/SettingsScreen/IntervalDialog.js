import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppDialog, TextField, useI18n } from '../../components';
import { isValidRandomInterval, RANDOM_INTERVAL_RANGE } from '../../domain';
import { SPACING } from '../../theme';

// The text also lives inside the portal, which updates a frame after its parent and would drop
// keys.
function MinutesField({ initialText, onChange, ...fieldProps }) {
  const [text, setText] = useState(initialText);

  function changeText(nextText) {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <TextField
      autoFocus
      selectTextOnFocus
      inputMode="numeric"
      value={text}
      onChange={changeText}
      {...fieldProps}
    />
  );
}

export default function IntervalDialog({ minutes, onChange, onDismiss }) {
  const { t } = useI18n();
  const [text, setText] = useState(String(minutes));
  const [hasError, setHasError] = useState(false);
  const rangeMessage = t('settings.intervalRange', RANDOM_INTERVAL_RANGE);

  function saveInterval() {
    if (!isValidRandomInterval(Number(text))) {
      setHasError(true);
      return;
    }
    onChange(Number(text));
    onDismiss();
  }

  return (
    <AppDialog
      title={t('settings.interval')}
      confirmAction={{ label: t('common.save'), onPress: saveInterval }}
      onDismiss={onDismiss}
    >
      <View style={styles.field}>
        <MinutesField
          label={t('settings.minutes')}
          initialText={String(minutes)}
          hint={rangeMessage}
          error={hasError && rangeMessage}
          onChange={setText}
          onSubmit={saveInterval}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
