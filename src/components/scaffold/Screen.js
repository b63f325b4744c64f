import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import SaveFailureBanner from './SaveFailureBanner';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';
import useIsOpening from './useIsOpening';

/** `headerContent` extends the app bar downwards. `footer` stays above the keyboard. */
export default function Screen({ title, subtitle, actions, headerContent, footer, children }) {
  const styles = useStyles();
  const isOpening = useIsOpening();
  return (
    <View
      // Fabric would otherwise reparent the children when pointerEvents changes, which blurs an input.
      collapsable={false}
      style={[styles.screen, isOpening && styles.opening]}
    >
      <ScreenHeader title={title} subtitle={subtitle} actions={actions}>
        {headerContent}
      </ScreenHeader>
      <SaveFailureBanner />
      <View style={styles.body}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Not 'none', which on iOS also keeps an input from taking the focus.
  opening: { pointerEvents: 'box-only' },
  body: { flex: 1 },
}));
