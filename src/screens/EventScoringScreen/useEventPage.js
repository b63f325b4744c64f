import { listCells, useI18n, useRow, useTables } from '../../components';
import { listEventEntries, listEventProgress } from '../../domain';
import { buildTeamSections } from './teamSections';

/** The events of `entries`, and the list cells and score fields of `eventId`. */
export default function useEventPage(sheet, entries, eventId) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools', 'levels');

  const event = useRow('events', eventId);

  const events = listEventProgress(sheet, entries).map((progress) => progress.event);
  const cells = listCells(buildTeamSections(listEventEntries(entries, event), { tables, t }));
  const fields = cells.map(({ item }, index) => ({
    key: item.id,
    gymnastId: item.id,
    eventId,
    index,
  }));
  return { event, events, nextEvent: events[events.indexOf(event) + 1], cells, fields };
}
