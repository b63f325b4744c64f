import { Image, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import markImage from '../../../assets/mark.png';
import { createStyleHook, SPACING } from '../../theme';
import { AppText, InputScrollView, Panel, useI18n } from '../ui';

/**
 * The frame of the screens outside navigation: lock, recovery and crash. Without children it is
 * only the mark.
 */
export default function BrandedScreen({ title, children }) {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <InputScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image aria-hidden source={markImage} style={styles.mark} />
          <AppText role="heading" variant="headlineMedium" color="onHeader">
            {t('common.appName')}
          </AppText>
        </View>
        {children && (
          <Panel style={styles.panel}>
            <AppText role="heading" variant="titleLarge">
              {title}
            </AppText>
            {children}
          </Panel>
        )}
      </InputScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  brand: { alignItems: 'center', marginBottom: SPACING.xl },
  mark: { width: 104, height: 104 },
  panel: { padding: SPACING.lg },
}));
