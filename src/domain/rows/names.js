import { formatGymnastName } from '../labels';

/** The stored form of a name: NFC, trimmed, with single spaces and no control characters. */
export const normalizeName = (text) =>
  text
    .replaceAll('\u200B', '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** The form in which names are compared. iOS keyboards type ’ where others type '. */
export const toNameKey = (text) =>
  normalizeName(text).normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'");

const getNameKey = (row) => toNameKey(row.name);

const UNIQUE_KEY_GETTERS = {
  levels: getNameKey,
  events: (event) => `${event.gender}/${getNameKey(event)}`,
  meetTypes: getNameKey,
  schools: getNameKey,
  teams: (team) => `${team.schoolId}/${getNameKey(team)}`,
  gymnasts: (gymnast) => `${gymnast.teamId}/${toNameKey(formatGymnastName(gymnast))}`,
  meets: (meet) => `${meet.date}/${getNameKey(meet)}`,
  scores: (score) => `${score.meetId}/${score.gymnastId}/${score.eventId}`,
};

/** No two live rows of a table may have the same unique key. */
export const getUniqueKey = (tableName, row) => UNIQUE_KEY_GETTERS[tableName](row);
