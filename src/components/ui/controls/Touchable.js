import { Platform, Pressable, StyleSheet } from 'react-native';

// A translucent grey shows on light and dark surfaces alike.
const RIPPLE = { color: 'rgba(128, 128, 128, 0.24)', foreground: true };

/**
 * A ripple on Android, and a dimmed press on iOS. Paper's TouchableRipple parses colours at every
 * render and takes only one child, which costs each row of a list another view.
 * `onPreload` is called at the start of every touch, including one that becomes a scroll.
 */
export default function Touchable({ style, onPreload, ...otherProps }) {
  const pressableProps = { onResponderStart: onPreload, ...otherProps };
  if (Platform.OS === 'android') {
    return (
      <Pressable android_ripple={RIPPLE} style={[styles.clipped, style]} {...pressableProps} />
    );
  }
  return (
    <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.55 },
});
