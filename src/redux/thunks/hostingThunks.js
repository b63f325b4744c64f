import { createRow, findEntryRow, mapValues } from '../../domain';
import { noticeShown } from '../NoticeSlice';
import { selectEntry, selectMeetRows } from '../selectors/meetSelectors';
import { createWriteContext } from './commitChanges';
import { editEntries } from './entryThunks';

/** The entry row of a gymnast, or the one that her roster values would make. */
function getEntryRow(state, meetId, gymnastId, context) {
  const storedRow = findEntryRow(selectMeetRows(state, meetId), gymnastId);
  if (storedRow) return storedRow;
  const { teamId, levelId } = selectEntry(state, meetId, gymnastId);
  return createRow('entries', { meetId, gymnastId, teamId, levelId }, context);
}

/** Writes `{ [gymnastId]: fields }` to the entry rows of a meet, and offers Undo. */
export const assignEntryFields = (meetId, fieldsByGymnastId) => (dispatch, getState, services) => {
  const context = createWriteContext(services);
  const entries = Object.keys(fieldsByGymnastId).map((gymnastId) =>
    getEntryRow(getState(), meetId, gymnastId, context),
  );
  dispatch(
    editEntries(
      meetId,
      mapValues(fieldsByGymnastId, (fields) => ({ fields })),
    ),
  );
  dispatch(
    noticeShown({
      messageKey: 'entries.updated',
      params: { count: entries.length },
      undoRows: { entries },
    }),
  );
};
