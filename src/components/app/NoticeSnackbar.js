import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { noticeDismissed, selectNotice, undoNotice } from '../../redux';
import { BOTTOM_BAR_HEIGHT, CENTERED_COLUMN, CONTROL_RADIUS, SPACING } from '../../theme';
import { useAnnouncement, useI18n } from '../ui';

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 10000;

export default function NoticeSnackbar() {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  const message = notice && t(notice.messageKey, notice.params);
  const undoAction = notice?.undoRows && {
    label: t('notices.undo'),
    onPress: () => dispatch(undoNotice()),
  };
  useAnnouncement(undoAction ? t('notices.undoAvailable', { message }) : message, { isLive: true });

  // Paper's own timer does not restart when one notice replaces another.
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      notice.undoRows ? UNDO_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  if (!notice) return null;
  return (
    <Snackbar
      visible
      duration={Infinity}
      action={undoAction}
      wrapperStyle={[CENTERED_COLUMN, { bottom: BOTTOM_BAR_HEIGHT + keyboardHeight }]}
      style={styles.snackbar}
      onDismiss={() => dispatch(noticeDismissed())}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: CONTROL_RADIUS },
});
