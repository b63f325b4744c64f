import { CommonActions, useNavigation } from '@react-navigation/native';
import areEqual from 'fast-deep-equal';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { useDoubleTapGuard, useFocusRegistry } from '../../components';
import { evaluateCalculatorForm, listCalculatorInputs } from '../../domain';
import {
  applyCalculation,
  calculatorSetupChanged,
  draftEdited,
  draftsDiscarded,
  selectCalculatorForm,
  selectNextRoutineKey,
  selectUnsavedDrafts,
} from '../../redux';

/** The calculator of one routine. `page` is set if Score by event opened it. */
export default function useCalculator(routineKey, page) {
  const { meetId, gymnastId, eventId } = routineKey;
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { recordTap, isDoubleTap } = useDoubleTapGuard();
  const form = useSelector((state) => selectCalculatorForm(state, routineKey), areEqual);
  const nextRoutineKey = useSelector(
    (state) => selectNextRoutineKey(state, routineKey, page),
    shallowEqual,
  );
  const focusRegistry = useFocusRegistry(() => evaluateCalculatorForm(form).blockingInput);
  const result = evaluateCalculatorForm(form);
  const isByEvent = Boolean(page);

  function editForm(fields) {
    const draft = { ...form, ...fields, isByEvent };
    dispatch(draftEdited({ meetId, gymnastId, kind: 'calculations', columnId: eventId, draft }));
  }

  function focusBlockingInput(nextForm) {
    const { blockingInput } = evaluateCalculatorForm(nextForm);
    if (blockingInput) focusRegistry.focusInput(blockingInput);
  }

  function changeSetup(fields) {
    const nextForm = { ...form, ...fields };
    editForm(fields);
    dispatch(
      calculatorSetupChanged({ meetId, mode: nextForm.mode, judgeCount: nextForm.judgeCount }),
    );
    focusBlockingInput(nextForm);
  }

  /** Returns false, and focuses the input that is needed, if there is no result yet. */
  function applyResult() {
    if (isDoubleTap()) return false;
    recordTap();
    if (result.value === null) focusBlockingInput(form);
    else dispatch(applyCalculation(routineKey, result.calculation, isByEvent));
    return result.value !== null;
  }

  function applyAndClose() {
    if (applyResult()) navigation.goBack();
  }

  function applyAndAdvance() {
    if (!applyResult()) return;
    navigation.setParams(nextRoutineKey);
    // For useCalculatorListener in the screen below.
    navigation.dispatch({
      ...CommonActions.setParams({ calculatorRoutineKey: nextRoutineKey }),
      source: navigation.getState().routes.at(-2).key,
    });
    focusBlockingInput(selectCalculatorForm(store.getState(), nextRoutineKey));
  }

  const hasUnsavedInputs = () =>
    selectUnsavedDrafts(store.getState(), meetId, gymnastId).some(
      ({ kind, columnId }) => kind === 'calculations' && columnId === eventId,
    );

  return {
    form,
    result,
    hasNext: Boolean(nextRoutineKey),
    focusRegistry,
    moveFocus: (offset) => focusRegistry.moveFocus(listCalculatorInputs(form), offset),
    setText: (name, text) => editForm({ texts: { ...form.texts, [name]: text } }),
    changeSetup,
    applyAndClose,
    applyAndAdvance,
    hasUnsavedInputs,
    discardInputs: () =>
      dispatch(draftsDiscarded({ meetId, gymnastId, kinds: ['calculations'], columnId: eventId })),
  };
}
