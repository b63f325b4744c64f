import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  ActionButton,
  Caption,
  ErrorMessage,
  PasswordField,
  Screen,
  ScrollBody,
  useAsyncAction,
  useDoubleTapGuard,
  useFocusRegistry,
  useI18n,
  useLockout,
} from '../components';
import { MIN_PASSWORD_LENGTH, validatePasswordForm } from '../domain';
import { disablePassword, setPassword, showNoticeWhenStored, verifyPassword } from '../redux';

const FIELDS_BY_MODE = {
  enable: ['newPassword', 'confirmation'],
  change: ['currentPassword', 'newPassword', 'confirmation'],
  disable: ['currentPassword'],
};

export default function PasswordScreen({ navigation, route }) {
  const { mode } = route.params;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const { isDoubleTap } = useDoubleTapGuard();
  const lockoutMessage = useLockout();
  const { registerInput, focusInput } = useFocusRegistry();
  const fields = FIELDS_BY_MODE[mode];
  const [values, setValues] = useState({ currentPassword: '', newPassword: '', confirmation: '' });
  const [showsErrors, setShowsErrors] = useState(false);
  const errorKeys = validatePasswordForm(values);

  const save = useAsyncAction(async () => {
    await dispatch(mode === 'disable' ? disablePassword() : setPassword(values.newPassword));
    dispatch(showNoticeWhenStored({ messageKey: `password.notices.${mode}` }));
    navigation.goBack();
  });

  const submit = useAsyncAction(async () => {
    setShowsErrors(true);
    if (isDoubleTap() || fields.some((field) => errorKeys[field])) return;
    if (mode !== 'enable') await dispatch(verifyPassword(values.currentPassword));
    await save.run();
  });

  function getError(field) {
    if (showsErrors && errorKeys[field]) {
      return t(errorKeys[field], { minLength: MIN_PASSWORD_LENGTH });
    }
    return field === 'currentPassword' && (lockoutMessage ?? submit.errorMessage);
  }

  return (
    <Screen
      title={t(`password.titles.${mode}`)}
      footer={
        <ActionButton
          grows
          label={t(`password.actions.${mode}`)}
          disabled={Boolean(lockoutMessage)}
          onPress={submit.run}
        />
      }
    >
      <ErrorMessage isBanner message={save.errorMessage} />
      <ScrollBody hasInputs>
        {fields.map((field, index) => (
          <PasswordField
            key={field}
            inputRef={(input) => registerInput(field, input)}
            autoFocus={index === 0}
            label={t(`password.fields.${field}`)}
            value={values[field]}
            error={getError(field)}
            readOnly={Boolean(lockoutMessage)}
            onChange={(text) => setValues((current) => ({ ...current, [field]: text }))}
            onSubmit={field === fields.at(-1) ? submit.run : () => focusInput(fields[index + 1])}
          />
        ))}
        {mode !== 'disable' && (
          <Caption variant="bodyLarge">
            {t('password.explanation', { minLength: MIN_PASSWORD_LENGTH })}
          </Caption>
        )}
      </ScrollBody>
    </Screen>
  );
}
