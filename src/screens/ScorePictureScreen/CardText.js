import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, RankPill } from '../../components';
import { TEXT_VARIANTS } from '../../theme';

/** The card's width divided by the width that it was designed at. */
export const CardScaleContext = createContext(1);

/** Text on the card follows the card's size, not the user's text size, so that every picture is alike. */
function useScaledTextProps(variant, magnification = 1) {
  const scale = useContext(CardScaleContext) * magnification;
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return {
    variant,
    allowFontScaling: false,
    style: { fontSize: scale * fontSize, lineHeight: scale * lineHeight },
  };
}

export function CardText({ variant = 'bodyMedium', magnification, style, ...textProps }) {
  const scaledProps = useScaledTextProps(variant, magnification);
  return (
    <AppText
      color="onHeader"
      numberOfLines={1}
      {...textProps}
      {...scaledProps}
      style={[styles.text, scaledProps.style, style]}
    />
  );
}

export function CardRank({ variant = 'labelSmall', ...pillProps }) {
  const scaledProps = useScaledTextProps(variant);
  return <RankPill color="onHeader" {...pillProps} {...scaledProps} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'center', fontVariant: ['proportional-nums'] },
});
