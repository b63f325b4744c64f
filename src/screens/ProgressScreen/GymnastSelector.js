import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppIcon,
  buildGymnastOptions,
  CardGroup,
  GymnastRow,
  OptionDialog,
  useI18n,
  useTables,
} from '../../components';
import { formatGymnastName } from '../../domain';
import { selectGymnasts, settingsChanged } from '../../redux';

function GymnastDialog({ gymnastId, onDismiss }) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools');
  const dispatch = useDispatch();
  const gymnasts = useSelector(selectGymnasts);
  return (
    <OptionDialog
      isSearchable
      title={t('progress.chooseGymnast')}
      options={buildGymnastOptions(gymnasts, tables)}
      value={gymnastId}
      onChange={(progressGymnastId) => dispatch(settingsChanged({ progressGymnastId }))}
      onDismiss={onDismiss}
    />
  );
}

export default function GymnastSelector({ gymnast }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <CardGroup>
        <GymnastRow
          gymnast={gymnast}
          aria-label={`${formatGymnastName(gymnast)}, ${t('progress.chooseGymnast')}`}
          trailing={<AppIcon name="menu-down" color="onSurface" />}
          onPress={() => setIsOpen(true)}
        />
      </CardGroup>
      {isOpen && <GymnastDialog gymnastId={gymnast.id} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
