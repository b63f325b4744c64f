import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useI18n } from '../hooks';

const ModalHostContext = createContext(null);

/**
 * Draws HostedModals above `children`, and hides those from TalkBack meanwhile, as Paper does not.
 */
export function ModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);
  const [bounds, setBounds] = useState(useSafeAreaFrame());
  return (
    <ModalHostContext value={{ bounds, setModalCount }}>
      <Portal.Host>
        <View
          collapsable={false}
          aria-hidden={modalCount > 0}
          style={styles.content}
          onLayout={(event) => setBounds(event.nativeEvent.layout)}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalHostContext>
  );
}

/** The `{ width, height }` that a modal can occupy. */
export const useModalBounds = () => useContext(ModalHostContext).bounds;

/**
 * Visible while mounted. Paper's Dialog wraps the same Modal without passing on its `style` or
 * `overlayAccessibilityLabel`, so its backdrop is "Close modal" in every language.
 */
export function HostedModal(modalProps) {
  const { t } = useI18n();
  const { setModalCount } = useContext(ModalHostContext);

  useLayoutEffect(() => {
    // Runs before the portal mounts its content, so an autoFocus input there keeps the focus.
    Keyboard.dismiss();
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
