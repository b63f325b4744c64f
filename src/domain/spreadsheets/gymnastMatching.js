import { groupBy } from '../collections';
import { formatGymnastName } from '../labels';
import { getLevelKey } from '../roster';
import { EMPTY_MEET_ROWS, listLiveRows } from '../rows';
import { findEntryRow } from '../scoring';
import { toNameKey } from '../text';
import { toLooseKey } from './spellings';

const getExactNameKey = (gymnast) => toNameKey(formatGymnastName(gymnast));

const getLooseNameKey = (gymnast) => toLooseKey(formatGymnastName(gymnast));

const hasName = (row, name) => toNameKey(row.name) === toNameKey(name);

/** Keeps the `candidates` that satisfy `predicate`, unless none does. */
function preferCandidates(candidates, predicate) {
  const preferred = candidates.length > 1 ? candidates.filter(predicate) : candidates;
  return preferred.length > 0 ? preferred : candidates;
}

/**
 * Splits `rows` into one list per gymnast. Without a team column, namesakes of one school are two
 * gymnasts if they are at different levels in the same meet or roster.
 */
function groupRowsByGymnast(rows, getMeet, getNameKey) {
  const getIdentityKey = (row) =>
    `${toNameKey(row.school ?? '')}\n${toNameKey(row.team ?? '')}\n${getNameKey(row)}\n${row.gender}/${row.birthYear}`;
  const groupByLevel = (levelRows) => groupBy(levelRows, (row) => getLevelKey(row.level ?? ''));
  const hasSeveralLevels = (meetRows) => groupByLevel(meetRows.filter((row) => row.level)).size > 1;
  const hasNamesakes = (namedRows) =>
    namedRows.length > 1 &&
    !namedRows[0].team &&
    [...groupBy(namedRows, getMeet).values()].some(hasSeveralLevels);

  return [...groupBy(rows, getIdentityKey).values()].flatMap((namedRows) =>
    hasNamesakes(namedRows)
      ? [...groupByLevel(namedRows).values()].map((list) => ({ rows: list, matchesLevel: true }))
      : [{ rows: namedRows }],
  );
}

/**
 * Returns `{ rows, latestRow, candidates, hasNamesake }` for each gymnast of `rows`. `candidates` are
 * the stored gymnasts that she could be. `defaultSchool`, if any, applies to rows without one.
 * Unless the file `hasNames`, all its rows are of one gymnast.
 */
export function matchGymnasts(
  rows,
  { getMeet, defaultSchool, hasNames, hasExactNames },
  { tables, meetIndex },
) {
  const getNameKey = hasExactNames ? getExactNameKey : getLooseNameKey;
  const gymnastsByName = groupBy(listLiveRows(tables.gymnasts), getNameKey);

  // She may have changed teams since a meet of the file.
  const listTeams = (gymnast, storedMeets) =>
    [
      gymnast,
      ...storedMeets.map(({ id }) => findEntryRow(meetIndex[id] ?? EMPTY_MEET_ROWS, gymnast.id)),
    ]
      .filter(Boolean)
      .map(({ teamId }) => tables.teams[teamId]);

  const groups =
    hasNames || rows.length === 0 ? groupRowsByGymnast(rows, getMeet, getNameKey) : [{ rows }];
  return groups.map((group) => {
    const latestRow = group.rows.reduce((latest, row) => (row.date > latest.date ? row : latest));
    const namesakes = gymnastsByName.get(getNameKey(latestRow));
    if (!namesakes) return { rows: group.rows, latestRow, candidates: [] };

    const { school = defaultSchool, team, gender, birthYear, level = '' } = latestRow;
    const storedMeets = group.rows.map((row) => getMeet(row)?.stored).filter(Boolean);
    const isInSchool = ({ id, schoolId }) =>
      !school ||
      hasName(tables.schools[schoolId], school) ||
      (!latestRow.school && storedMeets.some((meet) => meet.teamIds.includes(id)));
    const isHerTeam = (storedTeam) =>
      isInSchool(storedTeam) && (!team || hasName(storedTeam, team));
    const hasLevel = ({ levelId }) =>
      getLevelKey(tables.levels[levelId].name) === getLevelKey(level);

    const matches = namesakes.filter(
      (gymnast) =>
        listTeams(gymnast, storedMeets).some(isHerTeam) &&
        (!gender || gymnast.gender === gender) &&
        (!birthYear || !gymnast.birthYear || gymnast.birthYear === birthYear) &&
        (!group.matchesLevel || hasLevel(gymnast)),
    );
    const candidates = [
      (gymnast) => getExactNameKey(gymnast) === getExactNameKey(latestRow),
      (gymnast) => gymnast.birthYear === birthYear,
      hasLevel,
      (gymnast) => listTeams(gymnast, storedMeets).length > 1,
      (gymnast) => !gymnast.hasLeft,
    ].reduce(preferCandidates, matches);
    const hasNamesake = namesakes
      .map(({ teamId }) => tables.teams[teamId])
      .some((storedTeam) => isInSchool(storedTeam) && !isHerTeam(storedTeam));
    return { rows: group.rows, latestRow, candidates, hasNamesake };
  });
}
