import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, CardGroup, CardList, ListRow, Screen, useDisplay } from '../../components';
import { GYMNAST_GENDERS, hasAllXcelLevels, isEventForGender } from '../../domain';
import { addXcelLevels, selectLiveRows, showNoticeWhenStored, swapListItems } from '../../redux';
import ListItemRow from './ListItemRow';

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
  const { tables, t } = useDisplay();
  const dispatch = useDispatch();
  const liveItems = useSelector((state) => selectLiveRows(state, tableName));

  function addXcelDivisions() {
    dispatch(addXcelLevels());
    dispatch(showNoticeWhenStored({ messageKey: 'notices.xcelAdded' }));
  }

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

  const xcelOffer = tableName === 'levels' && !hasAllXcelLevels(tables) && (
    <CardGroup>
      <ListRow
        wraps
        icon="playlist-plus"
        color="primary"
        title={t('lists.addXcel')}
        description={t('lists.xcelDivisions')}
        onPress={addXcelDivisions}
      />
    </CardGroup>
  );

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
        header={xcelOffer}
        renderItem={renderItem}
      />
    </Screen>
  );
}
