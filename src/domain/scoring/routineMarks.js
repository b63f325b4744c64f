import { formatTeamName } from '../labels';
import { isForOtherTeam } from './routines';

/** Returns `{ code, label }` for each mark of `routine`. A table shows the code, with a key. */
export const listRoutineMarks = (routine, entry, { tables, t }) =>
  [
    routine.isScratched && { code: t('marks.scratchCode'), label: t('marks.scratch') },
    routine.isExhibition && { code: t('marks.exhibitionCode'), label: t('marks.exhibition') },
    isForOtherTeam(routine, entry) && {
      code: '*',
      label: t('marks.countsFor', { team: formatTeamName(tables.teams[routine.teamId], tables) }),
    },
  ].filter(Boolean);
