import {
  buildEntryChanges,
  buildEntryRemovalChanges,
  buildEntryUndoRows,
  concatChanges,
  mapValues,
} from '../../domain';
import { noticeShown } from '../NoticeSlice';
import { selectEntry, selectMeet, selectMeetRows } from '../selectors/meetSelectors';
import { selectEvents } from '../selectors/tableSelectors';
import { commitChanges, createWriteContext } from './commitChanges';

/** Applies `{ [gymnastId]: EntryEdit }` to one meet, in a single write. */
export const editEntries = (meetId, editsByGymnastId) =>
  commitChanges((state, context) => {
    const source = {
      meet: selectMeet(state, meetId),
      meetRows: selectMeetRows(state, meetId),
      events: selectEvents(state),
    };
    return concatChanges(
      Object.entries(editsByGymnastId).map(([gymnastId, edit]) =>
        buildEntryChanges(
          { ...source, entry: selectEntry(state, meetId, gymnastId) },
          edit,
          context,
        ),
      ),
    );
  });

export const editEntry = (meetId, gymnastId, edit) => editEntries(meetId, { [gymnastId]: edit });

/** Like editEntries, and returns the `undoRows` for a notice. */
export const editEntriesWithUndo = (meetId, editsByGymnastId) => (dispatch, getState, services) => {
  const previousMeetRows = selectMeetRows(getState(), meetId);
  const changes = dispatch(editEntries(meetId, editsByGymnastId));
  return buildEntryUndoRows(previousMeetRows, changes, createWriteContext(services));
};

/** Writes `{ [gymnastId]: fields }` to the entry rows of a meet, and offers Undo. */
export const assignEntryFields = (meetId, fieldsByGymnastId) => (dispatch) => {
  const undoRows = dispatch(
    editEntriesWithUndo(
      meetId,
      mapValues(fieldsByGymnastId, (fields) => ({ fields })),
    ),
  );
  const params = { count: Object.keys(fieldsByGymnastId).length };
  dispatch(noticeShown({ messageKey: 'entries.updated', params, undoRows }));
};

export const editRoutine = ({ meetId, gymnastId, eventId }, fields) =>
  editEntry(meetId, gymnastId, { routineFields: { [eventId]: fields } });

/** Takes a gymnast who has no score out of a meet. She stays listed if she is on one of its teams. */
export const removeEntry = (meetId, gymnastId) =>
  commitChanges((state, context) =>
    buildEntryRemovalChanges(selectMeetRows(state, meetId), [gymnastId], context),
  );
