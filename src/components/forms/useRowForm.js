import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getMaxLength, isMergeableConflict, matchesFields, validateForm } from '../../domain';
import { mergeFormWithDuplicate, noticeShown, saveForm, selectTables } from '../../redux';
import { useDoubleTapGuard } from '../hooks';
import { useFocusRegistry, useI18n } from '../ui';

// Text inputs hold strings, so a stored number or null is converted for its field.
const pickFormValues = (row, defaults) =>
  Object.fromEntries(
    Object.entries(defaults).map(([field, defaultValue]) => [
      field,
      typeof defaultValue === 'string' ? String(row[field] ?? '') : row[field],
    ]),
  );

/**
 * The state of a form that edits the row `id` of `tableName`, or creates one from `defaults` if
 * `id` is undefined. Errors appear after the first failed submit, and then follow the input.
 */
export default function useRowForm(tableName, id, defaults) {
  const { t } = useI18n();
  const tables = useSelector(selectTables);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isDoubleTap } = useDoubleTapGuard();
  const focusRegistry = useFocusRegistry();
  const [values, setValues] = useState(
    id ? { id, ...pickFormValues(tables[tableName][id], defaults) } : defaults,
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const [isOfferingMerge, setIsOfferingMerge] = useState(false);
  const savedValuesRef = useRef(values);
  const errors = showsErrors ? validateForm(tableName, values, tables) : {};

  const setFields = (fields) => setValues((current) => ({ ...current, ...fields }));

  const getFieldProps = (field) => ({
    value: values[field],
    error: errors[field] && t(errors[field], { maxLength: getMaxLength(tableName, field) }),
    inputRef: (input) => focusRegistry.registerInput(field, input),
    onChange: (value) => setFields({ [field]: value }),
  });

  /** Returns true if the form is valid, and otherwise shows its errors. */
  function reportValidity() {
    const currentErrors = validateForm(tableName, values, tables);
    const [invalidField] = Object.keys(currentErrors);
    setIsOfferingMerge(Boolean(id) && isMergeableConflict(tableName, currentErrors));
    setShowsErrors(Boolean(invalidField));
    // Only a text input scrolls into view, so another field's error could be off screen.
    if (invalidField && !focusRegistry.focusInput(invalidField)) {
      Keyboard.dismiss();
      dispatch(noticeShown({ messageKey: currentErrors[invalidField] }));
    }
    return !invalidField;
  }

  /** Returns the id of the saved row, or null if nothing was saved. */
  function saveValues() {
    if (isDoubleTap() || !reportValidity()) return null;
    savedValuesRef.current = values;
    const changes = dispatch(saveForm(tableName, values));
    return id ?? changes[tableName][0].id;
  }

  function saveAndClose() {
    if (saveValues()) navigation.goBack();
  }

  async function mergeWithDuplicate() {
    await dispatch(mergeFormWithDuplicate(tableName, values));
    savedValuesRef.current = values;
    setShowsErrors(false);
    setIsOfferingMerge(false);
  }

  /** Sets `fields` without making the form unsaved. */
  function resetFields(fields) {
    savedValuesRef.current = { ...values, ...fields };
    setFields(fields);
  }

  return {
    title: id ? t(`forms.edit.${tableName}`) : t(`forms.new.${tableName}`),
    isNew: !id,
    values,
    setFields,
    resetFields,
    getFieldProps,
    focusField: focusRegistry.focusInput,
    reportValidity,
    saveValues,
    saveAndClose,
    isOfferingMerge,
    mergeWithDuplicate,
    declineMerge: () => setIsOfferingMerge(false),
    hasUnsavedChanges: () => !matchesFields(savedValuesRef.current, values),
  };
}
