import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { TextField } from '../fields';
import { useI18n } from '../hooks';
import AppDialog from './AppDialog';

// The text also lives inside the portal, which updates a frame after its parent and would drop keys.
function DialogTextField({ initialText, onChange, ...fieldProps }) {
  const [text, setText] = useState(initialText);

  function changeText(nextText) {
    setText(nextText);
    onChange(nextText);
  }

  return <TextField autoFocus value={text} onChange={changeText} {...fieldProps} />;
}

/** Asks for one text. `validateText(text)` returns its error, if any. Other props go to TextField. */
export default function TextDialog({
  title,
  initialText,
  validateText,
  onSave,
  onDismiss,
  ...fieldProps
}) {
  const { t } = useI18n();
  const [text, setText] = useState(initialText);
  const [showsError, setShowsError] = useState(false);

  function saveText() {
    setShowsError(true);
    if (validateText(text)) return;
    onSave(text);
    onDismiss();
  }

  return (
    <AppDialog
      title={title}
      confirmAction={{ label: t('common.save'), onPress: saveText }}
      onDismiss={onDismiss}
    >
      <View style={styles.field}>
        <DialogTextField
          initialText={initialText}
          error={showsError && validateText(text)}
          onChange={setText}
          onSubmit={saveText}
          {...fieldProps}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
