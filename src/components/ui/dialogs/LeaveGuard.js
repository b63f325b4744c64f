import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useI18n } from '../hooks';
import AppDialog from './AppDialog';

/**
 * Asks before the screen closes, by button or gesture, if `shouldConfirm()` is true at that time.
 * `onLeave` is called whenever the screen does close.
 */
export default function LeaveGuard({ title, message, shouldConfirm, onStay, onLeave }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  const handleRemoval = useEffectEvent((event) => {
    if (shouldConfirm()) {
      event.preventDefault();
      setBlockedAction(event.data.action);
    } else {
      onLeave?.();
    }
  });

  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleRemoval(event)),
    [navigation],
  );

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
    onLeave?.();
  }

  function stayOnScreen() {
    setBlockedAction(null);
    onStay?.();
  }

  if (!blockedAction) return null;
  return (
    <AppDialog
      title={title}
      message={message}
      dismissLabel={t('leave.keepEditing')}
      confirmAction={{
        label: t('leave.discard'),
        emphasis: 'text',
        textColor: 'error',
        onPress: leaveScreen,
      }}
      onDismiss={stayOnScreen}
    />
  );
}
