import { useState } from 'react';
import { IconAction } from '../controls';
import { useI18n } from '../hooks';
import ActionSheet from './ActionSheet';

export default function OverflowMenu({ title, actions, color }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={t('common.optionsFor', { name: title })}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
