import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  ChipTabs,
  IsPreloadedContext,
  LeaveGuard,
  LineupPickerDialog,
  Screen,
  useI18n,
  useRow,
} from '../../components';
import { formatDistinctEventName, formatItemName } from '../../domain';
import { selectPageEvents } from '../../redux';
import { useServices } from '../../services';
import { CENTERED_COLUMN, SPACING } from '../../theme';
import LineupAction from './LineupAction';
import NumberFinder from './NumberFinder';
import PageSubtitle from './PageSubtitle';
import ScoringFooter from './ScoringFooter';
import ScoringList from './ScoringList';
import TeamSwitcher from './TeamSwitcher';
import useScoringFocus from './useScoringFocus';

function useKeepAwake(tag) {
  const { screen } = useServices();
  const isPreloaded = use(IsPreloadedContext);
  useEffect(() => {
    if (isPreloaded) return undefined;
    screen.keepAwake(tag);
    return () => {
      screen.allowSleep(tag);
    };
  }, [screen, tag, isPreloaded]);
}

export default function EventScoringScreen({ route }) {
  const { meetId, eventId, teamId = null, levelId = null } = route.params;
  const page = { meetId, eventId, teamId, levelId };
  const { t } = useI18n();
  const listRef = useRef(null);
  const focus = useScoringFocus(page, listRef);
  const event = useRow('events', eventId);
  const events = useSelector((state) => selectPageEvents(state, page), shallowEqual);
  // `{ lineupKey, replacedId? }` while a substitute is being picked.
  const [substitution, setSubstitution] = useState(null);
  useKeepAwake(route.key);
  const { focusRegistry } = focus;

  return (
    <Screen
      title={formatItemName(event, t)}
      subtitle={<PageSubtitle page={page} focus={focus} />}
      actions={<LineupAction page={page} focus={focus} />}
      footer={<ScoringFooter page={page} focus={focus} onSubstitute={setSubstitution} />}
    >
      <View style={styles.controls}>
        <ChipTabs
          options={events.map((option) => ({
            value: option.id,
            event: option,
            label: formatDistinctEventName(option, events, t),
          }))}
          value={eventId}
          onChange={(nextEventId) => focus.openEvent({ eventId: nextEventId })}
        />
        <TeamSwitcher page={page} focus={focus} />
        <NumberFinder page={page} focus={focus} />
      </View>
      <ScoringList
        key={eventId}
        ref={listRef}
        page={page}
        focusRegistry={focusRegistry}
        onSubmit={focus.focusNext}
        onSubstitute={setSubstitution}
      />
      {substitution && (
        <LineupPickerDialog
          includesReserves
          title={t('eventScoring.addSubstitute')}
          meetId={meetId}
          lineupKey={substitution.lineupKey}
          onChange={(gymnastId) => focus.addSubstitute(substitution, gymnastId)}
          onDismiss={() => setSubstitution(null)}
        />
      )}
      <LeaveGuard
        title={t('leave.invalidTitle')}
        message={t('leave.invalidMessage')}
        shouldConfirm={() => !focus.savePage()}
        onStay={focus.savePage}
        onLeave={focus.discardInvalidDrafts}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { ...CENTERED_COLUMN, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
