import { groupBy } from '../collections';
import { getLevelKey } from '../roster';
import { getMaxLength } from '../tables';
import { toNameKey } from '../text';
import { toLooseKey } from './spellings';

const MAX_DIVISION_LENGTH = getMaxLength('entries', 'division');
const MAX_SESSION_LENGTH = 24;
// A session this short, such as "2" or "3B", needs the column's header to be understood.
const MAX_SESSION_CODE_LENGTH = 3;

function appendSession(division, session, sessionHeader) {
  const label = session.length > MAX_SESSION_CODE_LENGTH ? session : `${sessionHeader} ${session}`;
  const suffix = ` (${label.slice(-MAX_SESSION_LENGTH)})`;
  return division.slice(0, MAX_DIVISION_LENGTH - suffix.length) + suffix;
}

const getGroupKey = ({ meet = '', level = '', gender, division }) =>
  [toNameKey(meet), getLevelKey(level), gender, toLooseKey(division)].join('\n');

/**
 * Gives each division of `rows` its first spelling. A name that occurs in two sessions of one level
 * is two divisions, so it gets the session appended.
 */
export function resolveDivisions(rows, sessionHeader) {
  const divisionsByRow = new Map();
  const groups = groupBy(
    rows.filter((row) => row.division),
    getGroupKey,
  );
  for (const groupRows of groups.values()) {
    const [{ division }] = groupRows;
    const sessionKeys = new Set(groupRows.map(({ session = '' }) => toNameKey(session)));
    sessionKeys.delete('');
    for (const row of groupRows) {
      const isSplit = sessionKeys.size > 1 && row.session;
      divisionsByRow.set(
        row,
        isSplit ? appendSession(division, row.session, sessionHeader) : division,
      );
    }
  }
  return rows.map((row) => {
    const division = divisionsByRow.get(row);
    return division === row.division ? row : { ...row, division };
  });
}
