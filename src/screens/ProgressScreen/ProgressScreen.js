import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Screen, ScrollBody } from '../../components';
import { selectProgressGymnast } from '../../redux';
import GymnastProgress from './GymnastProgress';

export default function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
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
