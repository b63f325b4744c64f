import { useDispatch } from 'react-redux';
import { CardGroup, ListRow, useI18n } from '../../components';
import { addPresetLevels, showNoticeWhenStored } from '../../redux';

export default function LevelPresets({ presetIds }) {
  const { t } = useI18n();
  const dispatch = useDispatch();

  function addLevels(presetId) {
    dispatch(addPresetLevels(presetId));
    dispatch(showNoticeWhenStored({ messageKey: 'notices.levelsAdded' }));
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
          onPress={() => addLevels(presetId)}
        />
      ))}
    </CardGroup>
  );
}
