import { CARD_RADIUS, createStyleHook } from '../../../theme';
import Touchable from './Touchable';

/** A small card that is a button. */
export default function Tile({ label, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable role="button" aria-label={label} style={[styles.tile, style]} {...touchableProps} />
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { borderRadius: CARD_RADIUS, backgroundColor: colors.surface },
}));
