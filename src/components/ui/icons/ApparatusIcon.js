import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Path, Svg } from 'react-native-svg';
import { APPARATUS_PATHS } from './apparatusPaths';

/** Decorative. `name` is a key of APPARATUS_PATHS, and `color` names a theme role. */
export default function ApparatusIcon({ name, color = 'primary', size = 24 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path
        d={APPARATUS_PATHS[name].join('')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
