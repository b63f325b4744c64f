import { shallowEqual, useSelector } from 'react-redux';
import { buildObject } from '../../domain';
import { selectTables } from '../../redux';

/**
 * Subscribes to whole tables, and returns them as the `tables` argument of a domain function.
 * A component that shows one row calls useRow instead.
 */
export default function useTables(...tableNames) {
  return useSelector(
    (state) => buildObject(tableNames, (tableName) => selectTables(state)[tableName]),
    shallowEqual,
  );
}
