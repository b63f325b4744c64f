import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  CardGroup,
  EmptyState,
  FORM_ROUTES,
  ListRow,
  TABLE_ICONS,
  useI18n,
} from '../../components';
import { selectSchools } from '../../redux';

export default function FirstSteps() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const nextTableName = useSelector((state) =>
    selectSchools(state).length === 0 ? 'schools' : 'teams',
  );

  const renderLink = (icon, title, routeName, params) => (
    <ListRow
      isDense
      hasChevron
      aria-label={title}
      icon={icon}
      title={title}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );

  return (
    <>
      <EmptyState
        icon="gymnastics"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{
          icon: 'account-plus',
          label: t('home.steps.gymnasts'),
          onPress: () => navigation.navigate('GymnastForm'),
        }}
      />
      <CardGroup title={t('firstSteps.otherWays')}>
        {renderLink(
          TABLE_ICONS[nextTableName],
          t(`home.steps.${nextTableName}`),
          FORM_ROUTES[nextTableName],
        )}
        {renderLink('file-import-outline', t('csv.importTitle'), 'ImportCsv')}
        {renderLink('file-sync-outline', t('firstSteps.openMeetFile'), 'Sync', { picksFile: true })}
      </CardGroup>
    </>
  );
}
