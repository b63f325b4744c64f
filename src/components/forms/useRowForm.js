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

const createDefaultAdapter = (tableName) => ({
  canMerge: true,
  formatRow: (row) => row,
  validateValues: (values, tables) => validateForm(tableName, values, tables),
  createSaveThunk: (values) => saveForm(tableName, values),
});

/**
 * The state of a form that edits the row `id` of `tableName`, or creates one from `defaults` if
 * `id` is undefined. Errors appear after the first failed submit, and then follow the input.
 * A form whose values are not the row's fields overrides parts of createDefaultAdapter.
 */
export default function useRowForm(tableName, id, defaults, adapterOverrides) {
  const { t } = useI18n();
  const tables = useSelector(selectTables);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isDoubleTap } = useDoubleTapGuard();
  const focusRegistry = useFocusRegistry();
  const adapter = { ...createDefaultAdapter(tableName), ...adapterOverrides };
  const [values, setValues] = useState(
    id ? { id, ...pickFormValues(adapter.formatRow(tables[tableName][id]), defaults) } : defaults,
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const [isOfferingMerge, setIsOfferingMerge] = useState(false);
  const savedValuesRef = useRef(values);
  const errors = showsErrors ? adapter.validateValues(values, tables) : {};

  const setFields = (fields) => setValues((current) => ({ ...current, ...fields }));

  const getFieldProps = (field, maxLength) => ({
    value: values[field],
    error:
      errors[field] && t(errors[field], { maxLength: maxLength ?? getMaxLength(tableName, field) }),
    inputRef: (input) => focusRegistry.registerInput(field, input),
    onChange: (value) => setFields({ [field]: value }),
  });

  /** The props of a text field whose return key moves the focus to `nextField`. */
  const getNextKeyProps = (nextField) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmit: () => focusRegistry.focusInput(nextField),
  });

  /** Returns true if the form is valid, and otherwise shows its errors. */
  function reportValidity() {
    const currentErrors = adapter.validateValues(values, tables);
    const [invalidField] = Object.keys(currentErrors);
    setIsOfferingMerge(
      adapter.canMerge && Boolean(id) && isMergeableConflict(tableName, currentErrors),
    );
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
    const changes = dispatch(adapter.createSaveThunk(values));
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
    getNextKeyProps,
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
