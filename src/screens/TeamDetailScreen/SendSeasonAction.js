import { useState } from 'react';
import { HeaderAction, SendDialog, useDisplayReader, useI18n } from '../../components';
import { buildSeasonMessage } from '../../domain';

export default function SendSeasonAction({ season }) {
  const { t } = useI18n();
  const readDisplay = useDisplayReader();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderAction icon="share-variant" label={t('season.send')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SendDialog
          title={t('season.send')}
          buildMessage={(formats) => buildSeasonMessage(season, formats, readDisplay())}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
