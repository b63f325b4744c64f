import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  AppIcon,
  CardGroup,
  CircleBadge,
  EmptyState,
  FORM_ROUTES,
  ListRow,
  useI18n,
} from '../../components';
import { selectLiveRows } from '../../redux';

const STEP_TABLE_NAMES = ['schools', 'teams', 'gymnasts'];

export default function FirstSteps() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const currentIndex = useSelector((state) =>
    STEP_TABLE_NAMES.findIndex((tableName) => selectLiveRows(state, tableName).length === 0),
  );

  return (
    <>
      <EmptyState icon="gymnastics" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
      <CardGroup>
        {STEP_TABLE_NAMES.map((tableName, index) => {
          const isDone = index < currentIndex;
          return (
            <ListRow
              key={tableName}
              leading={
                isDone ? (
                  <AppIcon name="check-circle" color="success" size={40} />
                ) : (
                  <CircleBadge label={String(index + 1)} />
                )
              }
              title={t(`home.steps.${tableName}`)}
              description={isDone ? t('common.done') : t(`home.stepHints.${tableName}`)}
              hasChevron={index === currentIndex}
              onPress={() => navigation.navigate(FORM_ROUTES[tableName])}
            />
          );
        })}
      </CardGroup>
      <ActionButton
        emphasis="tonal"
        icon="file-import-outline"
        label={t('csv.importTitle')}
        onPress={() => navigation.navigate('ImportCsv')}
      />
    </>
  );
}
