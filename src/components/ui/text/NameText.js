import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, TEXT_VARIANTS } from '../../../theme';
import AppText from './AppText';

const MAX_LINE_COUNT = 2;
// Shorter texts are not measured, which saves a layout event on most rows.
const MIN_MEASURED_LENGTH = 32;

/** Returns `[head, tail]`, where `tail` is the last words that fit `tailLength` characters. */
function splitTail(text, tailLength) {
  const characters = [...text];
  const cutIndex = characters.length - tailLength;
  // A whole detail, which follows a "·", is preferred to the end of the one before it.
  const spaceIndex = characters.indexOf(
    ' ',
    Math.max(cutIndex - 1, characters.indexOf('·', cutIndex)),
  );
  const tailIndex = spaceIndex === -1 ? cutIndex : spaceIndex + 1;
  return [characters.slice(0, tailIndex).join(''), characters.slice(tailIndex).join('')];
}

// Two Texts, because Android supports ellipsizeMode="middle" only on a single line.
function MeasuredName({ text, variant = 'bodyMedium', role, style, ...textProps }) {
  const { fontScale } = useWindowDimensions();
  const [fullLineCount, setFullLineCount] = useState(null);

  function measureLines({ nativeEvent: { layout } }) {
    const scale = textProps.isCompact ? Math.min(fontScale, MAX_COMPACT_FONT_SCALE) : fontScale;
    const lineCount = Math.round(layout.height / (TEXT_VARIANTS[variant].lineHeight * scale));
    if (lineCount > MAX_LINE_COUNT) setFullLineCount(lineCount);
  }

  if (fullLineCount === null) {
    return (
      <AppText {...textProps} variant={variant} role={role} style={style} onLayout={measureLines}>
        {text}
      </AppText>
    );
  }
  const [head, tail] = splitTail(text, Math.floor(text.length / fullLineCount));
  return (
    <View accessible={Boolean(role)} role={role} style={style}>
      <AppText {...textProps} variant={variant} numberOfLines={1}>
        {head}
      </AppText>
      <AppText {...textProps} variant={variant}>
        {tail}
      </AppText>
    </View>
  );
}

/**
 * An AppText that wraps to two lines and then omits its middle, since names often differ only at
 * the end. Children other than a string are never shortened.
 */
export default function NameText({ children, ...textProps }) {
  if (typeof children === 'string' && children.length >= MIN_MEASURED_LENGTH) {
    return <MeasuredName key={children} text={children} {...textProps} />;
  }
  return <AppText {...textProps}>{children}</AppText>;
}
