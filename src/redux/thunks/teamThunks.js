import { buildDeductionChanges, buildTeamRowChanges } from '../../domain';
import { selectMeetRows } from '../selectors/meetSelectors';
import { commitChanges } from './commitChanges';

/** See buildTeamRowChanges. `key` includes `meetId`, `teamId` and `gender`. */
export const editTeamRow = (tableName, key, fields) =>
  commitChanges((state, context) =>
    buildTeamRowChanges(tableName, selectMeetRows(state, key.meetId), key, fields, context),
  );

export const addDeduction = (deduction) =>
  commitChanges((state, context) =>
    buildDeductionChanges(selectMeetRows(state, deduction.meetId), deduction, context),
  );

export * from '../selectors/resultSelectors';
