import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  AddRow,
  Caption,
  CardList,
  LineupPickerDialog,
  Row,
  ScoreText,
  useI18n,
} from '../../components';
import { splitTeamRoutines, sumTopScores } from '../../domain';
import {
  addToLineup,
  reuseLineups,
  selectEarlierAverage,
  selectLineupSourceMeet,
} from '../../redux';
import { SPACING } from '../../theme';
import LineupMenu from './LineupMenu';
import LineupRow from './LineupRow';

const BORROW_ITEM = { id: ':borrow' };

/** How many are up, and the team total that their averages would make. */
function LineupSummary({ meet, eventId, lineup }) {
  const { t } = useI18n();
  const activeItems = lineup.filter(
    ({ entry, routine }) => !entry.isAbsent && !routine.isScratched,
  );
  const total = useSelector((state) => {
    const getAverage = ({ id }) =>
      selectEarlierAverage(state, { meetId: meet.id, gymnastId: id, eventId });
    const countingItems = activeItems.filter(({ routine }) => !routine.isExhibition);
    return sumTopScores(countingItems, getAverage, meet.topN).total;
  });

  if (lineup.length === 0) return <Caption style={styles.summary}>{t('lineup.empty')}</Caption>;
  return (
    <Row accessible role="heading" style={styles.summary}>
      <Caption isCompact variant="titleSmall" style={styles.count}>
        {t('lineup.upCount', { upCount: activeItems.length })}
      </Caption>
      {total !== null && (
        <>
          <Caption isCompact variant="titleSmall" style={styles.totalLabel}>
            {t('lineup.averagesTotal')}
          </Caption>
          <ScoreText value={total} variant="scoreSmall" color="primary" />
        </>
      )}
    </Row>
  );
}

/** One team's line-up on `event`, followed by the gymnasts who can be added to it. */
export default function LineupList({ sheet, teamId, gender, event, tabs }) {
  const meetId = sheet.meet.id;
  const lineupKey = { teamId, gender, eventId: event.id };
  const { t } = useI18n();
  const dispatch = useDispatch();
  const sourceMeet = useSelector((state) => selectLineupSourceMeet(state, meetId, teamId));
  const [isBorrowing, setIsBorrowing] = useState(false);
  const [menuGymnastId, setMenuGymnastId] = useState(null);

  const { lineup, reserves } = splitTeamRoutines(sheet, lineupKey);
  const addGymnast = (gymnastId) => dispatch(addToLineup(meetId, lineupKey, gymnastId));

  const renderItem = (item) =>
    item === BORROW_ITEM ? (
      <AddRow
        icon="account-switch-outline"
        label={t('lineup.borrow')}
        onPress={() => setIsBorrowing(true)}
      />
    ) : (
      <LineupRow
        meet={sheet.meet}
        entry={item.entry}
        routine={item.routine}
        position={lineup.indexOf(item) + 1}
        onAdd={addGymnast}
        onOpenMenu={setMenuGymnastId}
      />
    );

  return (
    <>
      <CardList
        initialNumToRender={5}
        sections={[
          { id: 'lineup', items: lineup },
          { id: 'reserves', title: t('lineup.tapToAdd'), items: [...reserves, BORROW_ITEM] },
        ]}
        header={
          <>
            {tabs}
            <LineupSummary meet={sheet.meet} eventId={event.id} lineup={lineup} />
          </>
        }
        footer={
          sourceMeet && (
            <ActionButton
              compact
              emphasis="text"
              icon="history"
              label={t('lineup.reuse')}
              onPress={() => dispatch(reuseLineups(meetId, teamId, sourceMeet.id))}
            />
          )
        }
        renderItem={renderItem}
      />
      {isBorrowing && (
        <LineupPickerDialog
          title={t('lineup.borrow')}
          meetId={meetId}
          lineupKey={lineupKey}
          onChange={addGymnast}
          onDismiss={() => setIsBorrowing(false)}
        />
      )}
      {menuGymnastId && (
        <LineupMenu
          meetId={meetId}
          lineupKey={lineupKey}
          lineup={lineup}
          gymnastId={menuGymnastId}
          onDismiss={() => setMenuGymnastId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.xs, marginVertical: -SPACING.xs },
  count: { flexGrow: 1, flexShrink: 0 },
  totalLabel: { flexShrink: 1, textAlign: 'right' },
});
