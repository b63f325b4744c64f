import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { FieldToolbar, useFocusedKey, useI18n, useIsNarrow } from '../../components';
import { toggleTie } from '../../domain';
import { editRankDraft, selectRankFieldState } from '../../redux';
import { parseFocusKey } from './focusKeys';

/** The arrows, and the calculator or, on a rank, the tie key that a number pad lacks. */
export default function SheetToolbar({ meetId, gymnastId, focus, isBesideTwoButtons }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const focusKey = useFocusedKey(focus.focusRegistry);
  const { kind, columnId } = parseFocusKey(focusKey);
  const rankKey = { meetId, gymnastId, columnId };
  const rankText = useSelector(
    (state) => kind === 'rank' && selectRankFieldState(state, rankKey).text,
  );

  const tieAction = {
    icon: 'alpha-t-box-outline',
    label: t('places.tie'),
    size: 30,
    disabled: !rankText,
    onPress: () => dispatch(editRankDraft(rankKey, toggleTie(rankText))),
  };
  const calculatorAction = {
    icon: 'calculator-variant-outline',
    label: t('calculator.title'),
    disabled: kind !== 'score',
    onPress: () => navigation.navigate('Calculator', { meetId, gymnastId, eventId: columnId }),
  };

  return (
    <FieldToolbar
      actions={[
        !(isNarrow && isBesideTwoButtons) && {
          icon: 'chevron-up',
          label: t('scores.previousField'),
          onPress: () => focus.moveFocus(-1),
        },
        { icon: 'chevron-down', label: t('scores.nextField'), onPress: () => focus.moveFocus(1) },
        kind === 'rank' ? tieAction : calculatorAction,
      ]}
    />
  );
}
