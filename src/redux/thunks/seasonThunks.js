import {
  buildFileName,
  buildGymnastChanges,
  buildObject,
  concatChanges,
  findMoveConflict,
  formatGymnastName,
  getOnlyItem,
  mapValues,
  updateFollowChoices,
} from '../../domain';
import { noticeShown } from '../NoticeSlice';
import { selectGymnasts, selectTables } from '../selectors/tableSelectors';
import { selectSettings, settingsChanged } from '../SettingsSlice';
import { commitChanges } from './commitChanges';
import { editEntriesWithUndo } from './entryThunks';
import { shareExport } from './sharingThunks';

const PICTURE_SIZE = { width: 1080, height: 1350 };

export const setFollowed = (gymnastId, isFollowed) => (dispatch, getState) => {
  const { gymnasts } = selectTables(getState());
  const followChoices = updateFollowChoices(
    selectSettings(getState()).followChoices,
    gymnastId,
    isFollowed,
    gymnasts,
  );
  dispatch(settingsChanged({ followChoices }));
  dispatch(
    noticeShown({
      messageKey: isFollowed ? 'season.followed' : 'season.unfollowed',
      params: { name: formatGymnastName(gymnasts[gymnastId]) },
    }),
  );
};

/** Stores a default choice to follow `gymnastId`, so that it lasts once others are added. */
export const keepFollowing = (gymnastId) => (dispatch, getState) => {
  const { followChoices } = selectSettings(getState());
  if (gymnastId in followChoices) return;
  dispatch(settingsChanged({ followChoices: { ...followChoices, [gymnastId]: true } }));
};

/** Follows the new `gymnastId` if the device has one other gymnast, with a stored choice to follow. */
export const followSecondGymnast = (gymnastId) => (dispatch, getState) => {
  const otherGymnast = getOnlyItem(selectGymnasts(getState()).filter(({ id }) => id !== gymnastId));
  const { followChoices } = selectSettings(getState());
  if (otherGymnast && followChoices[otherGymnast.id]) dispatch(keepFollowing(gymnastId));
};

/** Sets `fields` on the entries of `outdatedMeets`, from selectOutdatedMeets. Returns `undoRows`. */
export const updateOutdatedMeets = (outdatedMeets, fields) => (dispatch) =>
  concatChanges(
    outdatedMeets.map(({ meet, gymnastIds }) => {
      const edits = buildObject(gymnastIds, () => ({ fields }));
      return dispatch(editEntriesWithUndo(meet.id, edits));
    }),
  );

/** Sets `fields` on all `gymnastIds` in one write. Returns `undoRows`. */
const updateGymnasts = (gymnastIds, fields) => (dispatch, getState) => {
  const tables = selectTables(getState());
  const gymnasts = gymnastIds.map((id) => tables.gymnasts[id]);
  const changes = dispatch(
    commitChanges((_state, context) => buildGymnastChanges(gymnasts, fields, tables, context)),
  );
  return mapValues(changes, (rows, tableName) => rows.map(({ id }) => tables[tableName][id]));
};

export const setHasLeft = (gymnastIds, hasLeft) => (dispatch) => {
  const undoRows = dispatch(updateGymnasts(gymnastIds, { hasLeft }));
  const messageKey = hasLeft ? 'nextSeason.left' : 'nextSeason.returned';
  dispatch(noticeShown({ messageKey, params: { count: gymnastIds.length }, undoRows }));
};

/**
 * `fields` is `{ levelId }` or `{ teamId }`, and `destination` is its display name. Returns false,
 * and changes nothing, if a team would get two gymnasts of one name. Their entries in
 * `outdatedMeets` change too, under the same Undo.
 */
export const moveGymnasts =
  (gymnastIds, fields, destination, outdatedMeets = []) =>
  (dispatch, getState) => {
    const tables = selectTables(getState());
    const gymnasts = gymnastIds.map((id) => tables.gymnasts[id]);
    const conflict = fields.teamId && findMoveConflict(gymnasts, fields.teamId, tables);
    if (conflict) {
      const params = { name: formatGymnastName(conflict), destination };
      dispatch(noticeShown({ messageKey: 'nextSeason.nameConflict', params }));
      return false;
    }
    const params = { count: gymnastIds.length, destination };
    const undoRows = concatChanges([
      dispatch(updateGymnasts(gymnastIds, fields)),
      dispatch(updateOutdatedMeets(outdatedMeets, fields)),
    ]);
    dispatch(noticeShown({ messageKey: 'nextSeason.moved', params, undoRows }));
    return true;
  };

/** Captures `viewRef`, which shows the score card of `entry`, and shares the PNG. */
export const shareScorePicture =
  (viewRef, { gymnast, meet }) =>
  async (dispatch, _getState, { viewCapture }) => {
    const title = `${formatGymnastName(gymnast)} ${meet.name}`;
    const name = buildFileName(title, meet.date, 'png');
    try {
      const uri = await viewCapture.writePicture(viewRef, { name, ...PICTURE_SIZE });
      await dispatch(shareExport({ uri, mimeType: 'image/png' }));
    } catch {
      dispatch(noticeShown({ messageKey: 'errors.saveFailed' }));
    }
  };
