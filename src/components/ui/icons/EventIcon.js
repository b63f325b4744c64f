import ApparatusIcon from './ApparatusIcon';
import { APPARATUS_PATHS } from './apparatusPaths';

// A built-in event's id ends with its apparatus: "event-f-uneven-bars".
const BUILT_IN_ID_PREFIX = /^event-[fm]-/;

/** `event` is a row of the events table. Other props go to ApparatusIcon. */
export default function EventIcon({ event, ...iconProps }) {
  const apparatus = event.id.replace(BUILT_IN_ID_PREFIX, '');
  const name = Object.hasOwn(APPARATUS_PATHS, apparatus) ? apparatus : 'custom';
  return <ApparatusIcon name={name} {...iconProps} />;
}
