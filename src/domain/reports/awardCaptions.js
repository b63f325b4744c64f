import { groupBy } from '../collections';
import {
  formatEventShortName,
  formatGymnastName,
  formatNameList,
  formatTeamInLevel,
  joinDetails,
} from '../labels';
import { ALL_AROUND } from '../scoring';
import { listAwardWinners, TEAM_TOTAL } from './awards';
import {
  formatColumnName,
  formatEntryNumber,
  formatGroupName,
  listScoreColumns,
} from './reportCaptions';

const MAX_MISSING_NAME_COUNT = 3;

/** "Level 3 · Child B" or "Level 3 · Teams". It names the gender only if that is needed. */
export function formatAwardGroupName(group, allGroups, display) {
  const { t } = display;
  const groupName = formatGroupName(group, display);
  const namesGender = !groupName || allGroups.some(({ gender }) => gender !== group.gender);
  return joinDetails([
    namesGender && t(`genders.${group.gender}`),
    groupName,
    group.isTeamGroup && t('tables.teams'),
  ]);
}

export const formatAwardGroupSize = ({ isTeamGroup, size }, t) =>
  t(isTeamGroup ? 'counts.teams' : 'counts.gymnasts', { count: size });

const listAwardColumns = (group, t) =>
  group.isTeamGroup
    ? [{ value: TEAM_TOTAL, label: t('tables.teams') }]
    : listScoreColumns(group.events, t);

/** Returns `{ id, group, columnId, label }` for each award of `groups`, in ceremony order. */
export const listCeremonySteps = (groups, t) =>
  groups.flatMap((group) =>
    listAwardColumns(group, t).map(({ value: columnId, label }) => ({
      id: `${group.key}/${columnId}`,
      group,
      columnId,
      label,
    })),
  );

export const formatAwardName = (columnId, display) =>
  columnId === TEAM_TOTAL
    ? display.t('teamResults.teamTotal')
    : formatColumnName(columnId, display);

export const formatAwardDepth = (depth, t) =>
  typeof depth === 'number' ? t('awards.rankCount', { count: depth }) : t(`awards.depths.${depth}`);

/** Returns `{ id, rank, name, detail, value }` for each winner as they are read out: first place last. */
export function listAwardLines(group, columnId, depth, { tables, t }) {
  const describeTeam = ({ team }) => ({
    id: team.id,
    name: team.name,
    detail: team.isIncomplete ? t('teamResults.incomplete') : '',
  });
  const describeGymnast = ({ entry, teamId }) => ({
    id: entry.id,
    name: formatGymnastName(entry.gymnast),
    detail: joinDetails([
      formatEntryNumber(entry),
      formatTeamInLevel({ teamId, levelId: group.levelId }, tables, t),
      columnId === ALL_AROUND && entry.allAround.isPartial && t('scores.partial'),
    ]),
  });
  const describeWinner = group.isTeamGroup ? describeTeam : describeGymnast;
  return listAwardWinners(group, columnId, depth)
    .map((winner) => ({ ...describeWinner(winner), rank: winner.rank, value: winner.value }))
    .reverse();
}

/** "2 routines still missing: Ann Lee (Bars, Beam)", or '' if `missingRoutines` is empty. */
export function formatMissingRoutines(missingRoutines, t) {
  if (missingRoutines.length === 0) return '';
  const names = [...groupBy(missingRoutines, ({ entry }) => entry.gymnast)].map(
    ([gymnast, items]) => {
      const eventNames = items.map(({ routine }) => formatEventShortName(routine.event, t));
      return `${formatGymnastName(gymnast)} (${eventNames.join(', ')})`;
    },
  );
  return t('awards.missing', {
    count: missingRoutines.length,
    names: formatNameList(names, MAX_MISSING_NAME_COUNT, t),
  });
}
