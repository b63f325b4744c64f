import { ActionButton, Row, useI18n } from '../ui';

/** Share and Open email, side by side. `sharing` is the result of useMessageSharing. */
export default function SendButtons({ sharing: { sendMessage, runningChannel }, disabled }) {
  const { t } = useI18n();
  return (
    <Row wraps>
      <ActionButton
        grows
        emphasis="tonal"
        label={t('email.share')}
        disabled={disabled}
        loading={runningChannel === 'share'}
        onPress={() => sendMessage('share')}
      />
      <ActionButton
        grows
        label={t('email.open')}
        disabled={disabled}
        loading={runningChannel === 'email'}
        onPress={() => sendMessage('email')}
      />
    </Row>
  );
}
