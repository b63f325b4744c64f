import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  ActionButton,
  AppDialog,
  BrandedScreen,
  ErrorMessage,
  PasswordField,
  useAsyncAction,
  useI18n,
  useLockout,
} from '../components';
import { loadCredential, verifyPassword } from '../redux';

function UnlockForm({ onUnlock }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const lockoutMessage = useLockout();
  const [password, setPassword] = useState('');

  const unlock = useAsyncAction(async () => {
    if (password === '') return;
    setPassword('');
    await dispatch(verifyPassword(password));
    onUnlock();
  });

  return (
    <>
      <PasswordField
        autoFocus
        label={t('password.label')}
        value={password}
        error={lockoutMessage ?? unlock.errorMessage}
        readOnly={Boolean(lockoutMessage)}
        enterKeyHint="go"
        onChange={setPassword}
        onSubmit={unlock.run}
      />
      <ActionButton
        icon="lock-open-outline"
        label={t('password.unlock')}
        disabled={Boolean(lockoutMessage)}
        onPress={unlock.run}
      />
    </>
  );
}

export default function LockScreen({ onUnlock }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const [hasCredential, setHasCredential] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  // The form waits for this check, so that a password that no longer exists is never asked for.
  const check = useAsyncAction(async () =>
    setHasCredential((await dispatch(loadCredential())) !== null),
  );
  const runCheck = useEffectEvent(check.run);
  useEffect(() => {
    runCheck();
  }, []);

  if (!hasCredential && !check.errorMessage) return <BrandedScreen />;
  return (
    <BrandedScreen title={t('password.lockedTitle')}>
      <ErrorMessage message={check.errorMessage} />
      {hasCredential ? (
        <UnlockForm onUnlock={onUnlock} />
      ) : (
        <ActionButton label={t('common.retry')} onPress={check.run} />
      )}
      <ActionButton
        emphasis="text"
        label={t('password.forgot')}
        onPress={() => setIsHelpOpen(true)}
      />
      {isHelpOpen && (
        <AppDialog
          title={t('password.forgot')}
          message={t('password.forgotMessage')}
          dismissLabel={t('common.close')}
          onDismiss={() => setIsHelpOpen(false)}
        />
      )}
    </BrandedScreen>
  );
}
