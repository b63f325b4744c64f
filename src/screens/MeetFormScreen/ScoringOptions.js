import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  AppIcon,
  CardGroup,
  CheckRow,
  ListRow,
  SwitchRow,
  TopNStepper,
  useI18n,
} from '../../components';
import {
  formatDistinctEventName,
  joinDetails,
  listExcludableEvents,
  listScoredEventIds,
  toggleValue,
} from '../../domain';
import { selectEvents, selectMeetRows, selectTables } from '../../redux';

/** The meet's top N, with its rarer options folded away below. */
export default function ScoringOptions({ form: { values, setFields } }) {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const meetRows = useSelector((state) => selectMeetRows(state, values.id));
  const teamsById = useSelector((state) => selectTables(state).teams);
  const events = listExcludableEvents(values, useSelector(selectEvents), meetRows, teamsById);

  function renderEvent(event) {
    const hasScores = listScoredEventIds(meetRows).includes(event.id);
    return (
      <CheckRow
        key={event.id}
        isDense
        title={formatDistinctEventName(event, events, t)}
        description={hasScores && t('meetForm.eventHasScores')}
        isChecked={hasScores || !values.excludedEventIds.includes(event.id)}
        disabled={hasScores}
        onPress={() =>
          setFields({ excludedEventIds: toggleValue(values.excludedEventIds, event.id) })
        }
      />
    );
  }

  return (
    <CardGroup>
      <TopNStepper
        hint={t('meetForm.topNHint')}
        value={values.topN}
        onChange={(topN) => setFields({ topN })}
      />
      <ListRow
        isDense
        aria-expanded={isExpanded}
        title={t('meetForm.moreOptions')}
        description={
          !isExpanded &&
          joinDetails([
            values.isHosted && t('meetForm.isHosted'),
            values.ranksLevelsTogether && t('meetForm.ranksLevelsTogether'),
          ])
        }
        trailing={
          <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <SwitchRow
          title={t('meetForm.isHosted')}
          description={t('meetForm.isHostedHint')}
          value={Boolean(values.isHosted)}
          onChange={(isHosted) => setFields({ isHosted })}
        />
      )}
      {isExpanded && (
        <SwitchRow
          title={t('meetForm.ranksLevelsTogether')}
          description={t('meetForm.ranksLevelsTogetherHint')}
          value={Boolean(values.ranksLevelsTogether)}
          onChange={(ranksLevelsTogether) => setFields({ ranksLevelsTogether })}
        />
      )}
      {isExpanded && events.map(renderEvent)}
    </CardGroup>
  );
}
