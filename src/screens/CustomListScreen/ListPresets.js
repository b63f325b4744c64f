import { useDispatch } from 'react-redux';
import { CardGroup, ListRow, useI18n } from '../../components';
import { addPresetItems, showNoticeWhenStored } from '../../redux';

export default function ListPresets({ tableName, presetIds }) {
  const { t } = useI18n();
  const dispatch = useDispatch();

  function addItems(presetId) {
    dispatch(addPresetItems(presetId));
    const messageKey = tableName === 'levels' ? 'notices.levelsAdded' : 'lists.meetTypeAdded';
    dispatch(showNoticeWhenStored({ messageKey }));
  }

  return (
    <CardGroup>
      {presetIds.map((presetId) => (
        <ListRow
          key={presetId}
          wraps
          icon="playlist-plus"
          color="primary"
          title={t(`lists.presets.${presetId}`)}
          description={t(`lists.presetHints.${presetId}`)}
          onPress={() => addItems(presetId)}
        />
      ))}
    </CardGroup>
  );
}
