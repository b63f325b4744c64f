import { useI18n, useIsNarrow } from '../ui';
import FieldToolbar from './FieldToolbar';

/**
 * The arrows that call `onMoveFocus(offset)`, and an optional `extraAction`. A narrow screen has no
 * room for the up arrow if `isBesideTwoButtons`.
 */
export default function ArrowToolbar({ isBesideTwoButtons, extraAction, onMoveFocus }) {
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  return (
    <FieldToolbar
      actions={[
        !(isNarrow && isBesideTwoButtons) && {
          icon: 'chevron-up',
          label: t('scores.previousField'),
          onPress: () => onMoveFocus(-1),
        },
        { icon: 'chevron-down', label: t('scores.nextField'), onPress: () => onMoveFocus(1) },
        extraAction,
      ]}
    />
  );
}
