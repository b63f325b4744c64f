import { useDispatch } from 'react-redux';
import { buildObject } from '../../domain';
import { editEntries } from '../../redux';
import { AppDialog, useI18n } from '../ui';

/**
 * Offers to write `fields`, a new team or level, to `outdatedMeets` from selectOutdatedMeets.
 * `affiliation` is their display text.
 */
export default function UpdateMeetsDialog({ outdatedMeets, fields, affiliation, onClose }) {
  const { t } = useI18n();
  const dispatch = useDispatch();

  function updateMeets() {
    for (const { meet, gymnastIds } of outdatedMeets) {
      dispatch(
        editEntries(
          meet.id,
          buildObject(gymnastIds, () => ({ fields })),
        ),
      );
    }
    onClose();
  }

  return (
    <AppDialog
      title={t('forms.updateMeetsTitle', {
        meets: outdatedMeets.map(({ meet }) => meet.name).join(', '),
      })}
      message={t('forms.updateMeetsMessage', { affiliation })}
      dismissLabel={t('forms.leaveMeets')}
      confirmAction={{ label: t('forms.updateMeets'), onPress: updateMeets }}
      onDismiss={onClose}
    />
  );
}
