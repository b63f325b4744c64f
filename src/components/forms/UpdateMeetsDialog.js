import { AppDialog, useI18n } from '../ui';

/**
 * Asks whether a new team or level, named by `affiliation`, also applies to `outdatedMeets` from
 * selectOutdatedMeets. `onAnswer` receives the meets to update, which are all or none.
 */
export default function UpdateMeetsDialog({ outdatedMeets, affiliation, onAnswer }) {
  const { t } = useI18n();

  return (
    <AppDialog
      title={t('forms.updateMeetsTitle', {
        meets: outdatedMeets.map(({ meet }) => meet.name).join(', '),
      })}
      message={t('forms.updateMeetsMessage', { affiliation })}
      dismissLabel={t('forms.leaveMeets')}
      confirmAction={{ label: t('forms.updateMeets'), onPress: () => onAnswer(outdatedMeets) }}
      onDismiss={() => onAnswer([])}
    />
  );
}
