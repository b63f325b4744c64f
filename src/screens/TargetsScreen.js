import { useSelector } from 'react-redux';
import {
  ActionButton,
  CardList,
  EmptyState,
  Screen,
  TABLE_ICONS,
  TargetRow,
  useI18n,
} from '../components';
import { formatItemName } from '../domain';
import { selectLiveRows, selectTargets } from '../redux';

export default function TargetsScreen({ navigation }) {
  const { t } = useI18n();
  const targets = useSelector(selectTargets);
  const levels = useSelector((state) => selectLiveRows(state, 'levels'));
  const sections = levels.map((level) => ({
    id: level.id,
    title: formatItemName(level, t),
    items: targets.filter((target) => target.levelId === level.id),
  }));

  return (
    <Screen
      title={t('tables.targets')}
      footer={
        <ActionButton
          grows
          icon="plus"
          label={t('add.targets')}
          onPress={() => navigation.navigate('TargetForm')}
        />
      }
    >
      <CardList
        sections={sections}
        empty={
          <EmptyState
            icon={TABLE_ICONS.targets}
            title={t('targets.emptyTitle')}
            message={t('targets.emptyMessage')}
          />
        }
        renderItem={(target) => (
          <TargetRow hasChevron target={target} description={t(`genders.${target.gender}`)} />
        )}
      />
    </Screen>
  );
}
