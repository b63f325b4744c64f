import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState, HeaderAction, Screen, ScrollBody, useI18n, useRow } from '../../components';
import { ALL_AROUND, isEventForGender } from '../../domain';
import { selectProgressGymnast } from '../../redux';
import GymnastProgress from './GymnastProgress';

export default function ProgressScreen({ navigation }) {
  const { t } = useI18n();
  const gymnast = useSelector(selectProgressGymnast);
  const [view, setView] = useState({ columnId: ALL_AROUND, chartType: 'line' });
  const event = useRow('events', view.columnId);

  function addTarget() {
    const { levelId, gender } = gymnast;
    const eventId = event && isEventForGender(event, gender) ? event.id : undefined;
    navigation.navigate('TargetForm', { levelId, gender, eventId });
  }

  return (
    <Screen
      title={t('tabs.progress')}
      actions={
        gymnast && (
          <HeaderAction icon="flag-plus-outline" label={t('add.targets')} onPress={addTarget} />
        )
      }
    >
      {gymnast ? (
        // The key resets the season and level filters for each gymnast.
        <GymnastProgress key={gymnast.id} gymnast={gymnast} view={view} onViewChange={setView} />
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
