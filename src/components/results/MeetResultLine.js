import { formatMeetResult } from '../../domain';
import { AppText, useI18n } from '../ui';
import { ScoreboardRow } from './Scoreboard';

/** The MeetResult of a meet without a scoreboard, for a background of the header's colour. */
export default function MeetResultLine({ result }) {
  const { t } = useI18n();
  const text = formatMeetResult(result, t);
  if (result.total === null) return <AppText color="onHeaderMuted">{text}</AppText>;
  return (
    <ScoreboardRow
      isLarge
      isLeading
      name={text}
      note={result.isPartial && t('scores.partial')}
      total={result.total}
    />
  );
}
