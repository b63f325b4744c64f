import { View } from 'react-native';
import { CARD_RADIUS, createStyleHook } from '../../../theme';

/**
 * One row of a card. The cells draw the card between them, so that a long card can be virtualized.
 */
export default function CardCell({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, isFirst ? styles.first : styles.divided, isLast && styles.last, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { overflow: 'hidden', justifyContent: 'center', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  divided: { borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
