import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, createStyleHook, SPACING } from '../../theme';
import { useStableNavigation } from '../hooks';
import { NameText, useI18n } from '../ui';
import HeaderAction from './HeaderAction';

const MIN_BAR_HEIGHT = 64;
const BACK_ICON = Platform.select({
  ios: { icon: 'chevron-left', size: 36 },
  default: { icon: 'arrow-left' },
});

export default function ScreenHeader({ title, subtitle, actions, children }) {
  const { t } = useI18n();
  const styles = useStyles();
  const navigation = useStableNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState().type === 'tab';

  return (
    <View style={[styles.background, { paddingTop: insets.top }]}>
      <View style={CENTERED_COLUMN}>
        <View style={styles.bar}>
          {!isTab && (
            <HeaderAction
              {...BACK_ICON}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={[styles.titles, isTab && styles.tabTitles]}>
            <NameText isCompact role="heading" variant="titleLarge" color="onHeader">
              {title}
            </NameText>
            {Boolean(subtitle) && (
              <NameText isCompact color="onHeaderMuted">
                {subtitle}
              </NameText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: { backgroundColor: colors.header },
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  tabTitles: { paddingLeft: SPACING.md },
}));
