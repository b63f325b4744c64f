import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  ActionButton,
  Caption,
  FieldToolbar,
  RoutineMenu,
  useFocusedKey,
  useI18n,
  useRow,
  useStableNavigation,
} from '../../components';
import { formatEventShortName, hasScore, isInLineup } from '../../domain';
import { selectDraftRoutine, selectNextEventTarget } from '../../redux';
import { parseFocusKey } from './focusKeys';

function NextEventOffer({ page, focus }) {
  const { t } = useI18n();
  const target = useSelector(
    (state) => selectNextEventTarget(state, page, focus.lastGymnastId),
    shallowEqual,
  );
  const nextEvent = useRow('events', target?.eventId);
  return (
    <>
      <Caption isCompact numberOfLines={2} style={styles.caption}>
        {t('eventScoring.endOfList')}
      </Caption>
      <ActionButton
        icon={nextEvent ? 'arrow-right' : 'check'}
        label={
          nextEvent
            ? t('eventScoring.nextEvent', { event: formatEventShortName(nextEvent, t) })
            : t('common.done')
        }
        style={styles.offer}
        onPress={() => focus.openTarget(target)}
      />
    </>
  );
}

function CurrentRoutineMenu({ routineKey, onSubstitute, ...menuProps }) {
  const { t } = useI18n();
  const { gymnastId, eventId } = routineKey;
  const { gender } = useRow('gymnasts', gymnastId);
  const routine = useSelector((state) => selectDraftRoutine(state, routineKey));
  const substituteAction = {
    icon: 'account-convert-outline',
    label: t('eventScoring.replaceWithSubstitute'),
    onPress: () =>
      onSubstitute({
        lineupKey: { teamId: routine.teamId, gender, eventId },
        replacedId: gymnastId,
      }),
  };
  return (
    <RoutineMenu
      routineKey={routineKey}
      extraActions={isInLineup(routine) && !hasScore(routine) ? [substituteAction] : []}
      {...menuProps}
    />
  );
}

/** The tools for the focused score and Next or, at the end of the list, the next event. */
export default function ScoringFooter({ page, focus, onSubstitute }) {
  const { t } = useI18n();
  const navigation = useStableNavigation();
  const { focusRegistry } = focus;
  const isAtEnd = useFocusedKey(focusRegistry, (key) => key === null);
  const isOnScore = useFocusedKey(focusRegistry, (key) => parseFocusKey(key) !== null);
  const [menuRoutineKey, setMenuRoutineKey] = useState(null);
  const getRoutineKey = () => parseFocusKey(focusRegistry.getFocusedKey());

  function hideKeyboard() {
    focus.saveCurrentScore();
    Keyboard.dismiss();
  }

  const previousAction = {
    icon: 'chevron-up',
    label: t('scores.previousField'),
    onPress: focus.focusPrevious,
  };
  if (isAtEnd) {
    return (
      <>
        <FieldToolbar actions={[previousAction]} />
        <NextEventOffer page={page} focus={focus} />
      </>
    );
  }

  const actions = [
    previousAction,
    {
      icon: 'calculator-variant-outline',
      label: t('calculator.title'),
      disabled: !isOnScore,
      onPress: () => navigation.navigate('Calculator', { ...getRoutineKey(), page }),
    },
    {
      icon: 'dots-horizontal',
      label: t('routineMenu.title'),
      disabled: !isOnScore,
      onPress: () => setMenuRoutineKey(getRoutineKey()),
    },
    // The iOS decimal pad has no key that closes it.
    { icon: 'keyboard-close', label: t('eventScoring.hideKeyboard'), onPress: hideKeyboard },
  ];
  return (
    <>
      <FieldToolbar actions={actions} />
      <ActionButton
        grows
        label={t('eventScoring.next')}
        onPress={isOnScore ? focus.focusNext : focus.focusNumberedGymnast}
      />
      {menuRoutineKey && (
        <CurrentRoutineMenu
          routineKey={menuRoutineKey}
          onSubstitute={onSubstitute}
          onWithdrawn={focus.focusNext}
          onDismiss={() => setMenuRoutineKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  offer: { flexShrink: 1 },
});
