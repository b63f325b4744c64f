import { useSelector } from 'react-redux';
import { selectHasWriteFailed } from '../../redux';
import useDisplay from '../hooks/useDisplay';
import ErrorMessage from './ErrorMessage';

/** Stays until a retry succeeds, since a snackbar could be missed between two routines. */
export default function SaveFailureBanner() {
  const { t } = useDisplay();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  return <ErrorMessage isBanner message={hasWriteFailed && t('errors.saveFailed')} />;
}
