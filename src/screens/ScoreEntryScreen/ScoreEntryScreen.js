import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  ActionButton,
  Caption,
  LeaveGuard,
  Screen,
  ScrollBody,
  useAffiliationTables,
  useDoubleTapGuard,
  useI18n,
} from '../../components';
import {
  ALL_AROUND,
  findBestValue,
  formatGymnastName,
  formatScoringName,
  formatTeamAndLevel,
  joinDetails,
} from '../../domain';
import { rankFieldsToggled } from '../../redux';
import { TOUCH_TARGET } from '../../theme';
import AffiliationFields from './AffiliationFields';
import AllAroundPanel from './AllAroundPanel';
import ScoreCard from './ScoreCard';
import SheetActions from './SheetActions';
import SheetToolbar from './SheetToolbar';
import useScoreSheet from './useScoreSheet';
import useSheetFocus from './useSheetFocus';

export default function ScoreEntryScreen({ navigation, route }) {
  const { meetId, gymnastId, gymnastIds = [] } = route.params;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const sheet = useScoreSheet(route.params);
  const focus = useSheetFocus(sheet);
  const { meet, entry, affiliation } = sheet;
  const tables = useAffiliationTables(affiliation);
  const { recordTap, isDoubleTap } = useDoubleTapGuard();
  const hasOtherGymnasts = gymnastIds.length > 1;
  const nextGymnastId = gymnastIds[gymnastIds.indexOf(gymnastId) + 1];

  function saveAndClose() {
    if (isDoubleTap() || !focus.reportValidity()) return;
    sheet.saveScores();
    navigation.goBack();
  }

  function saveAndAdvance() {
    if (isDoubleTap() || !focus.reportValidity()) return;
    sheet.saveScores();
    recordTap();
    navigation.setParams({ gymnastId: nextGymnastId });
    focus.focusFirstEmptyField(nextGymnastId);
  }

  const footer = (
    <>
      <SheetToolbar
        meetId={meetId}
        gymnastId={gymnastId}
        focus={focus}
        isBesideTwoButtons={hasOtherGymnasts}
      />
      {hasOtherGymnasts && (
        <ActionButton
          grows
          emphasis="tonal"
          label={t('scoreEntry.saveAndNext')}
          disabled={!nextGymnastId}
          style={styles.saveAndNext}
          onPress={saveAndAdvance}
        />
      )}
      <ActionButton grows label={t('common.save')} style={styles.save} onPress={saveAndClose} />
    </>
  );

  return (
    <Screen
      title={formatScoringName(entry, meet)}
      subtitle={joinDetails([
        formatTeamAndLevel(affiliation, tables, t),
        meet.isHosted && entry.division,
      ])}
      actions={<SheetActions sheet={sheet} reportValidity={focus.reportValidity} />}
      headerContent={
        <AllAroundPanel
          meetId={meetId}
          gymnastId={gymnastId}
          bestValue={findBestValue(sheet.earlierEntries, ALL_AROUND)}
        />
      }
      footer={footer}
    >
      <ScrollBody hasInputs>
        <ScoreCard
          sheet={sheet}
          focusRegistry={focus.focusRegistry}
          onSubmit={() => focus.moveFocus(1)}
        />
        {sheet.showsRanks ? (
          <Caption style={styles.hint}>{t('places.tieHint')}</Caption>
        ) : (
          <ActionButton
            emphasis="text"
            icon="medal-outline"
            label={t('places.add')}
            onPress={() => dispatch(rankFieldsToggled())}
          />
        )}
        <AffiliationFields affiliation={affiliation} onChange={sheet.setAffiliation} />
      </ScrollBody>
      <LeaveGuard
        title={t('leave.scoresTitle')}
        message={t('leave.scoresMessage', { name: formatGymnastName(entry.gymnast) })}
        shouldConfirm={sheet.hasUnsavedChanges}
        onLeave={sheet.discardDrafts}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  // With large text on a small phone, only the longer label is shortened.
  saveAndNext: { minWidth: TOUCH_TARGET },
  save: { flexShrink: 0 },
});
