import { formatReportRow } from './entryText';
import { formatMeetHeading, joinLines, joinParagraphs } from './plainText';
import { formatSectionCaption, formatSectionTitle } from './reportCaptions';

const formatSectionHeading = (section, report, display) =>
  joinLines([formatSectionTitle(section, display), formatSectionCaption(section, report, display)]);

export function formatReportsText(reports, display) {
  return joinParagraphs(
    reports.flatMap((report) => [
      formatMeetHeading(report.meet, display),
      ...report.sections.flatMap((section) => [
        formatSectionHeading(section, report, display),
        ...section.rows.map((row) => formatReportRow(row, section, display)),
      ]),
    ]),
  );
}

/** The headings of `report` without its rows. */
export const formatReportSummary = (report, display) =>
  joinParagraphs([
    formatMeetHeading(report.meet, display),
    ...report.sections.map((section) => formatSectionHeading(section, report, display)),
  ]);
