import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BOTTOM_BAR_HEIGHT } from '../../../theme';

// The distance from the caret to the keyboard: the footer, the rest of the field and its error.
const DEFAULT_BOTTOM_OFFSET = BOTTOM_BAR_HEIGHT + 38;

/** Scrolls the focused input clear of the keyboard and of the footer above it. */
export default function InputScrollView({ extraOffset = 0, ...scrollViewProps }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={DEFAULT_BOTTOM_OFFSET + extraOffset}
      {...scrollViewProps}
    />
  );
}
