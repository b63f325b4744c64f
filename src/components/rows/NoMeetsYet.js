import { useNavigation } from '@react-navigation/native';
import { EmptyState, useI18n } from '../ui';
import { TABLE_ICONS } from './tableIcons';

export default function NoMeetsYet() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={TABLE_ICONS.meets}
      title={t('meets.emptyTitle')}
      message={t('meets.emptyMessage')}
      action={{ label: t('meets.createFirst'), onPress: () => navigation.navigate('MeetForm') }}
    />
  );
}
