import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import useDisplay from '../hooks/useDisplay';

const SetModalCountContext = createContext(null);

/** Draws HostedModals above `children`, and hides those from TalkBack meanwhile, as Paper does not. */
export function ModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={modalCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

/** Visible while mounted. */
export function HostedModal(modalProps) {
  const { t } = useDisplay();
  const setModalCount = useContext(SetModalCountContext);

  useLayoutEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return (
    <Portal>
      <Modal visible overlayAccessibilityLabel={t('common.dismiss')} {...modalProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
