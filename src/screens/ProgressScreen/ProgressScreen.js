import { useSelector } from 'react-redux';
import { EmptyState, Screen, ScrollBody, useI18n } from '../../components';
import { selectProgressGymnast } from '../../redux';
import GymnastProgress from './GymnastProgress';

export default function ProgressScreen({ navigation }) {
  const { t } = useI18n();
  const gymnast = useSelector(selectProgressGymnast);

  return (
    <Screen title={t('tabs.progress')}>
      {gymnast ? (
        <GymnastProgress gymnast={gymnast} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="chart-line"
            title={t('progress.emptyTitle')}
            message={t('progress.tooFewScores')}
            action={{
              label: t('home.steps.gymnasts'),
              onPress: () => navigation.navigate('GymnastForm'),
            }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
