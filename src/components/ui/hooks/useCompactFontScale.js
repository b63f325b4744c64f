import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme';

/** The factor by which a fixed size must grow to fit compact text at the user's text size. */
export default function useCompactFontScale() {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_COMPACT_FONT_SCALE);
}
