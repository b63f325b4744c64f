import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconAction from '../controls/IconAction';
import ActionSheet from './ActionSheet';

export default function OverflowMenu({ title, actions, color }) {
  const { t } = useTranslation();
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
