import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectHasWriteFailed } from '../../redux';
import ErrorMessage from './ErrorMessage';

/** Stays until a retry succeeds, since a snackbar could be missed between two routines. */
export default function SaveFailureBanner() {
  const { t } = useTranslation();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  return <ErrorMessage isBanner message={hasWriteFailed && t('errors.saveFailed')} />;
}
