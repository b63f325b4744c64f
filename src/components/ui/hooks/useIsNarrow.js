import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useCompactFontScale from './useCompactFontScale';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export default function useIsNarrow() {
  const { width } = useSafeAreaFrame();
  return width / useCompactFontScale() < MIN_REGULAR_WIDTH;
}
