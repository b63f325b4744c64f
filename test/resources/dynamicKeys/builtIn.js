import { INITIAL_DATASET } from '../../../src/domain';

const listBuiltInIds = (...tableNames) =>
  tableNames.flatMap((tableName) => INITIAL_DATASET[tableName].map((row) => row.id));

export default {
  'builtIn.codes': listBuiltInIds('events', 'levels'),
  'builtIn.names': listBuiltInIds('events', 'levels', 'meetTypes'),
  'builtIn.shortNames': listBuiltInIds('events'),
};
