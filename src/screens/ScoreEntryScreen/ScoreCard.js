import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppIcon,
  Caption,
  CardGroup,
  InputRow,
  NameText,
  RoutineMenu,
  Row,
  ScoreText,
  useI18n,
  useIsExtraNarrow,
  useIsNarrow,
  useScoreInputWidth,
} from '../../components';
import { ALL_AROUND, findBestValue, formatMeetAndDate } from '../../domain';
import { selectDraftEntry } from '../../redux';
import { SPACING } from '../../theme';
import EventField from './EventField';
import RankInput, { useRankError } from './RankInput';

function ColumnTitles() {
  const { t } = useI18n();
  const rankWidth = useScoreInputWidth({ isSmall: true });
  return (
    <>
      <Caption isCompact variant="titleSmall" style={styles.score}>
        {t('scores.score')}
      </Caption>
      <Caption isCompact variant="titleSmall" style={[styles.rankTitle, { minWidth: rankWidth }]}>
        {t('places.column')}
      </Caption>
    </>
  );
}

function AllAroundRow({ meetId, gymnastId, isCompact, ...inputProps }) {
  const rankKey = { meetId, gymnastId, columnId: ALL_AROUND };
  const { t } = useI18n();
  const total = useSelector((state) => selectDraftEntry(state, meetId, gymnastId).allAround.total);
  const error = useRankError(rankKey);
  return (
    <InputRow
      leading={!isCompact && <AppIcon name="trophy-outline" />}
      label={t('scores.allAround')}
      error={error}
    >
      <ScoreText value={total} variant="scoreLarge" style={styles.score} />
      <RankInput rankKey={rankKey} columnName={t('scores.allAround')} {...inputProps} />
    </InputRow>
  );
}

/** The rows of a score sheet. `sheet` is the result of useScoreSheet. */
export default function ScoreCard({ sheet, focusRegistry, onSubmit }) {
  const { locale } = useI18n();
  const isNarrow = useIsNarrow();
  const isExtraNarrow = useIsExtraNarrow();
  const [menuRoutineKey, setMenuRoutineKey] = useState(null);
  const { meet, entry, showsRanks } = sheet;
  const rowProps = {
    meetId: meet.id,
    isCompact: showsRanks ? isNarrow : isExtraNarrow,
    focusRegistry,
    onSubmit,
  };

  return (
    <View>
      <Row style={styles.heading}>
        <View style={styles.meet}>
          <NameText isCompact variant="titleSmall" color="onSurfaceVariant">
            {formatMeetAndDate(meet, { locale })}
          </NameText>
        </View>
        {showsRanks && <ColumnTitles />}
      </Row>
      <CardGroup>
        {entry.routines.map((routine) => (
          <EventField
            key={routine.event.id}
            entry={entry}
            routine={routine}
            levelId={sheet.affiliation.levelId}
            bestValue={findBestValue(sheet.earlierEntries, routine.event.id)}
            showsRank={showsRanks}
            onOpenMenu={setMenuRoutineKey}
            {...rowProps}
          />
        ))}
        {showsRanks && <AllAroundRow gymnastId={entry.id} {...rowProps} />}
      </CardGroup>
      {menuRoutineKey && (
        <RoutineMenu routineKey={menuRoutineKey} onDismiss={() => setMenuRoutineKey(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'flex-end',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  meet: { flex: 1 },
  rankTitle: { textAlign: 'center' },
  score: { paddingRight: SPACING.md },
});
