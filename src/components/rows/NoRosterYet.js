import { useNavigation } from '@react-navigation/native';
import { ActionButton, EmptyState, useI18n } from '../ui';
import { TABLE_ICONS } from './tableIcons';

export default function NoRosterYet() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={TABLE_ICONS.schools}
      title={t('roster.emptyTitle')}
      message={t('roster.emptyMessage')}
      action={{ label: t('home.steps.schools'), onPress: () => navigation.navigate('SchoolForm') }}
    >
      <ActionButton
        emphasis="text"
        label={t('csv.importTitle')}
        onPress={() => navigation.navigate('ImportCsv')}
      />
    </EmptyState>
  );
}
