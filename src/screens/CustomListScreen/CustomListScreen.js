import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, CardList, Screen, useI18n } from '../../components';
import { GYMNAST_GENDERS, isEventForGender, listMissingPresets } from '../../domain';
import { selectLiveRows, swapListItems } from '../../redux';
import ListItemRow from './ListItemRow';
import ListPresets from './ListPresets';

/** Events are ordered per gender, and one for both genders appears in each section. */
function buildSections(tableName, items, t) {
  if (tableName !== 'events') return [{ id: tableName, items }];
  return GYMNAST_GENDERS.map((gender) => ({
    id: gender,
    title: t(`genders.${gender}`),
    items: items.filter((event) => isEventForGender(event, gender)),
  }));
}

export default function CustomListScreen({ navigation, route }) {
  const { tableName } = route.params;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const liveItems = useSelector((state) => selectLiveRows(state, tableName));

  function renderItem(item, { items }) {
    const index = items.indexOf(item);
    return (
      <ListItemRow
        tableName={tableName}
        item={item}
        isFirst={index === 0}
        isLast={index === items.length - 1}
        onMove={(offset) => dispatch(swapListItems(tableName, items, index, index + offset))}
      />
    );
  }

  const presetIds = listMissingPresets(tableName, liveItems);

  return (
    <Screen
      title={t(`tables.${tableName}`)}
      footer={
        <ActionButton
          grows
          icon="plus"
          label={t(`add.${tableName}`)}
          onPress={() => navigation.navigate('ListItemForm', { tableName })}
        />
      }
    >
      <CardList
        sections={buildSections(tableName, liveItems, t)}
        header={presetIds.length > 0 && <ListPresets tableName={tableName} presetIds={presetIds} />}
        renderItem={renderItem}
      />
    </Screen>
  );
}
