import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, Path, Svg } from 'react-native-svg';
import { useDispatch } from 'react-redux';
import {
  AppText,
  Touchable,
  useCompactFontScale,
  useI18n,
  useMeasuredWidth,
} from '../../components';
import { changeTheme } from '../../redux';
import { CONTROL_RADIUS, SPACING, THEMES } from '../../theme';

const MIN_SINGLE_ROW_WIDTH = 340;

function Swatch({ swatchTheme: { colors, dark }, isSelected }) {
  const theme = useTheme();
  return (
    <Svg width={48} height={48}>
      <Circle cx={24} cy={24} r={23} fill={colors.header} />
      <Path
        d="M44.4 13.4A23 23 0 0 1 13.4 44.4Z"
        fill={dark ? colors.primary : colors.primaryContainer}
      />
      <Circle cx={24} cy={24} r={23} fill="none" stroke={theme.colors.outlineVariant} />
      {isSelected && (
        <Path
          d="M12 21l6 6 12-13"
          fill="none"
          stroke={colors.onHeader}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

export default function ThemePicker() {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const selectedId = useTheme().id;
  const [width, handleLayout] = useMeasuredWidth(2 * SPACING.lg);
  const fitsOneRow = width >= MIN_SINGLE_ROW_WIDTH * useCompactFontScale();

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.theme')}
      style={styles.grid}
      onLayout={handleLayout}
    >
      {Object.values(THEMES).map((theme) => (
        <Touchable
          key={theme.id}
          role="radio"
          aria-checked={theme.id === selectedId}
          style={[styles.option, fitsOneRow && styles.singleRowOption]}
          onPress={() => dispatch(changeTheme(theme.id))}
        >
          <View style={styles.content}>
            <Swatch swatchTheme={theme} isSelected={theme.id === selectedId} />
            <AppText isCompact variant="labelSmall" numberOfLines={1}>
              {t(`themes.${theme.id}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  option: { width: '33.3%', borderRadius: CONTROL_RADIUS },
  singleRowOption: { width: '16.6%' },
  content: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
