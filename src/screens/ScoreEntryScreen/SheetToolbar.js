import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ArrowToolbar, useFocusedKey, useI18n } from '../../components';
import { toggleTie } from '../../domain';
import { editRankDraft, selectRankFieldState } from '../../redux';
import { parseFocusKey } from './focusKeys';

/** The arrows, and the calculator or, on a rank, the tie key that a number pad lacks. */
export default function SheetToolbar({ meetId, gymnastId, focus, isBesideTwoButtons }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();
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
    <ArrowToolbar
      isBesideTwoButtons={isBesideTwoButtons}
      extraAction={kind === 'rank' ? tieAction : calculatorAction}
      onMoveFocus={focus.moveFocus}
    />
  );
}
