import { useSelector } from 'react-redux';
import { useI18n, useRow, useScoreboardText } from '../../components';
import { joinDetails } from '../../domain';
import { selectEventProgress } from '../../redux';
import useCurrentTeamId from './useCurrentTeamId';

/** The scoreboard, or else the event's progress. A component, so that a save re-renders only this. */
export default function PageSubtitle({ page, focus }) {
  const { t } = useI18n();
  const meet = useRow('meets', page.meetId);
  const teamId = useCurrentTeamId(page, focus);
  const scoreboardText = useScoreboardText(page.meetId, teamId);
  const { scoredCount, expectedCount } = useSelector((state) => selectEventProgress(state, page));
  return (
    scoreboardText ??
    joinDetails([t('eventScoring.progress', { scoredCount, expectedCount }), meet.name])
  );
}
