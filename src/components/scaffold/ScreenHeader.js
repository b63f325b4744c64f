import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Appbar, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, createStyleHook, SPACING, TOUCH_TARGET } from '../../theme';
import { NameText, useI18n } from '../ui';

const MIN_BAR_HEIGHT = 64;

export default function ScreenHeader({ title, subtitle, actions, children }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState().type === 'tab';

  return (
    <View style={[styles.background, { paddingTop: insets.top }]}>
      <View style={CENTERED_COLUMN}>
        <View style={styles.bar}>
          {!isTab && (
            <Appbar.BackAction
              accessibilityLabel={t('common.back')}
              color={colors.onHeader}
              style={styles.back}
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
  back: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
  titles: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  tabTitles: { paddingLeft: SPACING.md },
}));
