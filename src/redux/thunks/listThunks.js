import { buildPresetChanges, swapItems } from '../../domain';
import { selectTables } from '../selectors/tableSelectors';
import { commitChanges } from './commitChanges';

export const swapListItems = (tableName, items, firstIndex, secondIndex) =>
  commitChanges((_state, context) => ({
    [tableName]: swapItems(tableName, items, firstIndex, secondIndex, context),
  }));

export const addPresetItems = (presetId) =>
  commitChanges((state, context) => buildPresetChanges(presetId, selectTables(state), context));
