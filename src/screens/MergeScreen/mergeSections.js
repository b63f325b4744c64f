import { TABLE_ICONS } from '../../components';
import {
  ENTITY_TABLE_NAMES,
  formatGymnastName,
  formatItemName,
  formatNameList,
  formatRowName,
  formatTeamName,
  groupBy,
  indexTables,
  joinDetails,
} from '../../domain';

const MAX_LISTED_NAMES = 5;

function describeRow(tableName, row, tables, t) {
  if (row.builtIn) return formatItemName(row, t);
  const name = formatRowName(tableName, row, tables);
  return tableName === 'gymnasts'
    ? `${name} (${formatTeamName(tables.teams[row.teamId], tables)})`
    : name;
}

/** One item per table with any `kind` ('added', 'changed' or 'removed') of change. */
const summarizeTables = (diff, kind, tables, t) =>
  ENTITY_TABLE_NAMES.filter((tableName) => diff.tables[tableName][kind].length > 0).map(
    (tableName) => {
      const names = diff.tables[tableName][kind].map(({ row }) =>
        describeRow(tableName, row, tables, t),
      );
      return {
        id: tableName,
        icon: TABLE_ICONS[tableName],
        title: t(`counts.${tableName}`, { count: names.length }),
        description: formatNameList(names, MAX_LISTED_NAMES, t),
      };
    },
  );

const summarizeAddedScores = (diff, tables, t) =>
  [...groupBy(diff.tables.scores.added, ({ row }) => row.meetId)].map(([meetId, scores]) => ({
    id: meetId,
    icon: TABLE_ICONS.scores,
    title: t('counts.scores', { count: scores.length }),
    description: tables.meets[meetId].name,
  }));

function listScoreChanges(diff, tables, t) {
  const { changed, removed } = diff.tables.scores;
  return [...changed, ...removed].map(({ row, previousRow }, index) => ({
    id: index,
    title: formatGymnastName(tables.gymnasts[row.gymnastId]),
    description: joinDetails([
      formatItemName(tables.events[row.eventId], t),
      tables.meets[row.meetId].name,
      previousRow?.value === row.value && t('merge.affiliationChanged'),
    ]),
    values: previousRow ? [previousRow.value, row.value] : [row.value, null],
  }));
}

/**
 * Turns a merge plan into CardList sections. An item with `values` is `[old, new]` of one score.
 */
export function buildMergeSections({ dataset, diff }, t) {
  const tables = indexTables(dataset);
  return [
    {
      id: 'added',
      title: t('merge.newHere'),
      items: [
        ...summarizeTables(diff, 'added', tables, t),
        ...summarizeAddedScores(diff, tables, t),
      ],
    },
    {
      id: 'changed',
      title: t('merge.willChange'),
      items: summarizeTables(diff, 'changed', tables, t),
    },
    {
      id: 'removed',
      title: t('merge.willBeRemoved'),
      items: summarizeTables(diff, 'removed', tables, t),
    },
    { id: 'scores', title: t('merge.scoreChanges'), items: listScoreChanges(diff, tables, t) },
  ];
}
