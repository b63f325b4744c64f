import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useCompactFontScale from './useCompactFontScale';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 290;

const useScaledWidth = () => useSafeAreaFrame().width / useCompactFontScale();

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export default function useIsNarrow() {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** True on a small phone with large text. */
export function useIsExtraNarrow() {
  return useScaledWidth() < MIN_NARROW_WIDTH;
}
