import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppIcon,
  buildGymnastOptions,
  CardGroup,
  GymnastRow,
  OptionDialog,
  useDisplay,
} from '../../components';
import { formatGymnastName } from '../../domain';
import { selectGymnasts, settingsChanged } from '../../redux';

export default function GymnastSelector({ gymnast }) {
  const { tables, t } = useDisplay();
  const dispatch = useDispatch();
  const gymnasts = useSelector(selectGymnasts);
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
      {isOpen && (
        <OptionDialog
          isSearchable
          title={t('progress.chooseGymnast')}
          options={buildGymnastOptions(gymnasts, tables)}
          value={gymnast.id}
          onChange={(progressGymnastId) => dispatch(settingsChanged({ progressGymnastId }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
