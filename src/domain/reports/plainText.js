import { formatDate } from '../dates';
import { joinDetails } from '../labels';
import { formatRank } from '../scoring';

export const joinLines = (lines) => lines.filter(Boolean).join('\n');

export const joinParagraphs = (paragraphs) => paragraphs.join('\n\n');

/** "text (first note, second note)". Falsy `notes` are omitted. */
export function appendNotes(text, notes) {
  const noteText = notes.filter(Boolean).join(', ');
  return noteText ? `${text} (${noteText})` : text;
}

export const prependRank = (rank, text) => (rank ? `${formatRank(rank)}. ${text}` : text);

export const formatMeetHeading = (meet, { locale }) =>
  joinLines([meet.name, joinDetails([formatDate(meet.date, locale), meet.location])]);
