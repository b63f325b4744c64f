import { createTextFile } from '../files';
import { joinDetails } from '../labels';
import { findOnlyGymnastName, formatMeetAndDate, formatReportsTitle } from './reportCaptions';
import { formatReportsCsv } from './reportCsv';
import { formatReportsHtml } from './reportHtml';
import { formatReportsText, formatReportSummary } from './reportText';

// A longer body overflows the Android intent that opens the composer or the share sheet.
const MAX_BODY_LENGTH = 20000;

const FORMATTERS_BY_EXTENSION = {
  txt: formatReportsText,
  html: formatReportsHtml,
  csv: formatReportsCsv,
};

export const REPORT_FORMATS = Object.keys(FORMATTERS_BY_EXTENSION);

export const exceedsBodyLimit = (text) => text.length > MAX_BODY_LENGTH;

function formatAttachmentNote(reports, noteKey, display) {
  const summary =
    reports.length === 1
      ? formatReportSummary(reports[0], display)
      : reports.map((report) => formatMeetAndDate(report.meet, display)).join('\n');
  const body = `${display.t(noteKey)}\n\n${summary}`;
  return exceedsBodyLimit(body) ? display.t(noteKey) : body;
}

/**
 * Returns `{ subject, body, files }` for `reports` (newest first). `formats` is either ['txt'] or
 * any of 'html' and 'csv'. Text goes into the body unless it exceeds MAX_BODY_LENGTH.
 */
export function buildReportEmail(reports, formats, display) {
  const subject = formatReportsTitle(reports, display);
  const { name, date } = reports[0].meet;
  const title = joinDetails([
    reports.length === 1 ? name : display.t('email.fileTitle'),
    findOnlyGymnastName(reports),
  ]);
  const files = formats.map((extension) =>
    createTextFile({
      title,
      date,
      extension,
      text: FORMATTERS_BY_EXTENSION[extension](reports, display),
    }),
  );

  const isText = formats.includes('txt');
  if (isText && !exceedsBodyLimit(files[0].text)) {
    return { subject, body: files[0].text, files: [] };
  }
  const noteKey = isText ? 'email.textAttached' : 'email.resultsAttached';
  return { subject, body: formatAttachmentNote(reports, noteKey, display), files };
}
