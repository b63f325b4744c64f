import { useSelector } from 'react-redux';
import { formatEventShortName, formatScore } from '../../domain';
import { selectEvents } from '../../redux';
import { StatRow, useI18n } from '../ui';

/** The scored events of one entry. `values` is `{ [eventId]: value }`. */
export default function EventScores({ values }) {
  const { t } = useI18n();
  const stats = useSelector(selectEvents)
    .filter((event) => event.id in values)
    .map((event) => ({
      label: formatEventShortName(event, t),
      text: formatScore(values[event.id]),
    }));
  return <StatRow isGrid stats={stats} variant="scoreCell" />;
}
