import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, OptionChip, OptionDialog, TextDialog, useI18n } from '../../components';
import { normalizeName } from '../../domain';
import { SPACING } from '../../theme';

/**
 * A row whose chip picks one of `getOptions()`. `textOption`, from createTextOption, offers to
 * type a name instead. Without a `label`, the chip says "Choose".
 */
export default function SelectRow({
  title,
  description,
  label,
  isActive = false,
  value,
  getOptions,
  textOption,
  onChange,
}) {
  const { t } = useI18n();
  const [openDialog, setOpenDialog] = useState(null);
  const chipLabel = label || t('forms.choose');
  const closeDialog = () => setOpenDialog(null);

  function validateText(text) {
    const errorKey = textOption.validateText(text);
    return errorKey && t(errorKey, { maxLength: textOption.maxLength });
  }

  return (
    <>
      <ListRow
        title={title}
        description={description}
        action={
          <OptionChip
            role="button"
            aria-label={`${chipLabel}, ${title}`}
            label={chipLabel}
            trailingIcon="menu-down"
            isActive={isActive}
            style={styles.chip}
            onPress={() => setOpenDialog(getOptions().length > 0 ? 'options' : 'text')}
          />
        }
      />
      {openDialog === 'options' && (
        <OptionDialog
          title={title}
          options={getOptions()}
          value={value}
          addAction={
            textOption && { label: textOption.label, onPress: () => setOpenDialog('text') }
          }
          onChange={onChange}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'text' && (
        <TextDialog
          title={textOption.label}
          label={textOption.fieldLabel ?? t('common.name')}
          initialText={textOption.initialText ?? ''}
          validateText={validateText}
          onSave={(text) => textOption.onSave(normalizeName(text))}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 164, marginHorizontal: SPACING.sm },
});
