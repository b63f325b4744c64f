import { useSelector } from 'react-redux';
import { selectHasWriteFailed } from '../../redux';
import { ErrorMessage, useI18n } from '../ui';

/** Stays until a retry succeeds, since a snackbar could be missed between two routines. */
export default function SaveFailureBanner() {
  const { t } = useI18n();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  return <ErrorMessage isBanner message={hasWriteFailed && t('errors.saveFailed')} />;
}
