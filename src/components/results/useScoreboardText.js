import { useSelector } from 'react-redux';
import { findScoreboard, formatScoreboardText } from '../../domain';
import { selectScoreboards } from '../../redux';
import { useToday } from '../hooks';

/**
 * "Northgate 68.150 · Westfield 67.400", or null if the meet has no scoreboard. The optional
 * `teamId` chooses among several, such as varsity's and JV's.
 */
export default function useScoreboardText(meetId, teamId) {
  const today = useToday();
  return useSelector((state) => {
    const scoreboard = findScoreboard(selectScoreboards(state, meetId, today), teamId);
    return scoreboard ? formatScoreboardText(scoreboard) : null;
  });
}
