import { shallowEqual, useSelector } from 'react-redux';
import { selectGymnastResults } from '../../redux';
import { useToday } from '../hooks';

/** The gymnast's entries with their official and hosted `ranks`, newest meet first. */
export default function useGymnastResults(gymnastId) {
  const today = useToday();
  return useSelector((state) => selectGymnastResults(state, gymnastId, today), shallowEqual);
}
