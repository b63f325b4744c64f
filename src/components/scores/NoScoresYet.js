import { useNavigation } from '@react-navigation/native';
import { TABLE_ICONS } from '../rows';
import { EmptyState, useI18n } from '../ui';

/** The empty state of a list of results. It leads back to `meetId`, or else to the Meets tab. */
export default function NoScoresYet({ meetId, ...emptyStateProps }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const action = meetId
    ? {
        label: t('scores.enterScores'),
        onPress: () => navigation.popTo('MeetDetail', { id: meetId }),
      }
    : {
        label: t('scores.goToMeets'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Meets' }, { pop: true }),
      };
  return (
    <EmptyState
      icon={TABLE_ICONS.scores}
      message={t('scores.noneYet')}
      action={action}
      {...emptyStateProps}
    />
  );
}
