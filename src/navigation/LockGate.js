import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { BrandedScreen, ModalHost, NoticeSnackbar } from '../components';
import { LockScreen } from '../screens';
import useLockState from './useLockState';

/**
 * Shows the lock screen instead of `children`. After a timeout they stay mounted but hidden, which
 * keeps the open screen and its unsaved scores. The modal host is inside, so dialogs hide too.
 */
export default function LockGate({ children }) {
  const { lockReason, needsCover, unlock } = useLockState();
  const isLocked = lockReason !== null;

  // Android's back button would otherwise close the hidden screens.
  useEffect(() => {
    if (!isLocked) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <>
      {lockReason !== 'launch' && (
        <View
          collapsable={false}
          aria-hidden={isLocked}
          style={isLocked ? styles.hidden : styles.visible}
        >
          <ModalHost>{children}</ModalHost>
          <NoticeSnackbar />
        </View>
      )}
      {isLocked && <LockScreen onUnlock={unlock} />}
      {needsCover && (
        <View style={StyleSheet.absoluteFill}>
          <BrandedScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // `display: 'none'` would destroy the native views on iOS, and their scroll positions with them.
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
});
