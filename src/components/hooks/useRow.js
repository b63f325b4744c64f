import { useSelector } from 'react-redux';
import { selectRow } from '../../redux';

/** Subscribes to one row, which may be deleted. Returns undefined if `id` is not in the table. */
export default function useRow(tableName, id) {
  return useSelector((state) => selectRow(state, tableName, id));
}
