import { isForOtherTeam } from '../scoring';

/*
 * The Marks cell of the report CSV:
 *
 *   Vault: EX; Uneven Bars: SCR; Floor: → Northgate / Varsity
 *
 * Each mark starts with the header of its event's score column. The codes are the same in every
 * language, and a name that contains a separator is written as a JSON string.
 */

const EXHIBITION_CODE = 'EX';
const SCRATCH_CODE = 'SCR';
const NAME = String.raw`"(?:[^"\\\p{Cc}]|\\["\\])*"|[^";:/]+`;
const MARK_PATTERN = new RegExp(
  `(${NAME}): *(?:(${EXHIBITION_CODE}|${SCRATCH_CODE})|→ *(${NAME}) */ *(${NAME})) *(?:; *|$)`,
  'guy',
);

const quoteName = (name) => (/[";:/]/.test(name) ? JSON.stringify(name) : name);

const unquoteName = (text) => (text.startsWith('"') ? JSON.parse(text) : text.trim());

function formatTeamReference(teamId, tables) {
  const team = tables.teams[teamId];
  return `→ ${quoteName(tables.schools[team.schoolId].name)} / ${quoteName(team.name)}`;
}

const listMarkCodes = (routine, entry, tables) =>
  [
    routine.isExhibition && EXHIBITION_CODE,
    routine.isScratched && SCRATCH_CODE,
    isForOtherTeam(routine, entry) && formatTeamReference(routine.teamId, tables),
  ].filter(Boolean);

/** A routine whose event is not in the Map `headersByEventId` is omitted. */
export const formatMarksCell = (entry, headersByEventId, tables) =>
  entry.routines
    .filter(({ event }) => headersByEventId.has(event.id))
    .flatMap((routine) =>
      listMarkCodes(routine, entry, tables).map(
        (code) => `${quoteName(headersByEventId.get(routine.event.id))}: ${code}`,
      ),
    )
    .join('; ');

function parseMark([, header, code, schoolName, teamName]) {
  const eventHeader = unquoteName(header);
  if (code === EXHIBITION_CODE) return { eventHeader, isExhibition: true };
  if (code === SCRATCH_CODE) return { eventHeader, isScratched: true };
  return {
    eventHeader,
    team: { schoolName: unquoteName(schoolName), teamName: unquoteName(teamName) },
  };
}

/**
 * The inverse of formatMarksCell. Returns null if `text` is malformed. Otherwise each item has an
 * `eventHeader` and one of `isExhibition`, `isScratched` and `team: { schoolName, teamName }`.
 */
export function parseMarksCell(text) {
  const matches = [...text.matchAll(MARK_PATTERN)];
  const parsedText = matches.map(([markText]) => markText).join('');
  return parsedText === text ? matches.map(parseMark) : null;
}
