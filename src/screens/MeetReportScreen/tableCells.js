import {
  buildEventCodes,
  buildTeamLabels,
  formatEntryNumber,
  formatGymnastName,
  formatLevelCode,
  hasMixedLevels,
  joinDetails,
  listReportEvents,
  mapValues,
} from '../../domain';
import { wrapNameAndCaption } from './nameLines';
import { computeTableLayout, getRowHeight } from './tableLayout';

function listRowCells(table, rows, levelCodes, tables) {
  const { section, layout } = table;
  const teamLabels = buildTeamLabels(section.entries, tables);
  // The table's title names what all of its rows have in common.
  const namesLevel = hasMixedLevels(section.entries);
  const namesDivision = section.groups.length > 1;

  let endOffset = 0;
  return rows.map((row, index) => {
    const groupLabel = [namesLevel && levelCodes[row.levelId], namesDivision && row.division]
      .filter(Boolean)
      .join(' ');
    const caption = joinDetails([teamLabels.get(row.teamId), groupLabel]);
    const { nameLines, captionLines } = wrapNameAndCaption(
      formatGymnastName(row.gymnast),
      row.number ? `${formatEntryNumber(row)} ${caption}` : caption,
      layout,
    );
    const height = getRowHeight(layout, nameLines.length + captionLines.length);
    endOffset += height;
    // Keyed by index, so that a sort updates the mounted rows instead of replacing them.
    return {
      key: `${table.index}/${index}`,
      table,
      row,
      nameLines,
      captionLines,
      height,
      tableOffset: endOffset - height,
    };
  });
}

/**
 * One list cell for each header and each row of `report`, up to `maxCellCount`.
 * Only a row's cell has a `row`.
 */
export function listTableCells(report, { width, fontScale, maxCellCount }, { tables, t }) {
  const eventCodes = buildEventCodes(listReportEvents(report), t);
  const levelCodes = mapValues(tables.levels, (level) => formatLevelCode(level, t));
  const cells = report.sections.flatMap((section, index) => {
    const layout = computeTableLayout(section, width, fontScale);
    const table = { index, section, layout, eventCodes };
    return [
      { key: String(index), table, height: layout.headerHeight },
      ...listRowCells(table, section.rows.slice(0, maxCellCount), levelCodes, tables),
    ];
  });
  return cells.slice(0, maxCellCount);
}
