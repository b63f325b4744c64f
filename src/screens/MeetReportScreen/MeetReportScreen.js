import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  LevelFilter,
  NoMatches,
  NoScoresYet,
  Screen,
  ScrollBody,
  SendDialog,
  TeamFilter,
  useDisplayReader,
  useI18n,
  useTables,
} from '../../components';
import {
  buildMeetReport,
  buildReportEmail,
  DEFAULT_SORT,
  formatMeetAndDate,
  listReportRows,
} from '../../domain';
import { selectMeetSheet } from '../../redux';
import { CENTERED_COLUMN, SPACING } from '../../theme';
import ReportTable from './ReportTable';
import SortChip from './SortChip';

const NO_FILTERS = { levelId: null, teamId: null };

export default function MeetReportScreen({ navigation, route }) {
  const { meetId } = route.params;
  const { t, locale } = useI18n();
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const [options, setOptions] = useState({ sort: DEFAULT_SORT, ...NO_FILTERS });
  const [isEmailDialogOpen, setIsEmailDialogOpen] = useState(false);
  const tables = useTables('levels');
  const report = buildMeetReport(sheet, tables, options);
  const readDisplay = useDisplayReader();

  const updateOptions = (changed) => setOptions({ ...options, ...changed });

  const openScoreEntry = (gymnastId) =>
    navigation.navigate('ScoreEntry', {
      meetId,
      gymnastId,
      gymnastIds: listReportRows(report).map(({ id }) => id),
    });

  const headerProps = {
    title: t('report.title'),
    subtitle: formatMeetAndDate(sheet.meet, { locale }),
  };
  if (sheet.scoredEntries.length === 0) {
    return (
      <Screen {...headerProps}>
        <ScrollBody>
          <NoScoresYet meetId={meetId} />
        </ScrollBody>
      </Screen>
    );
  }

  const hasRows = report.sections.length > 0;
  return (
    <Screen
      {...headerProps}
      footer={
        hasRows && (
          <ActionButton
            grows
            icon="email-outline"
            label={t('email.action')}
            onPress={() => setIsEmailDialogOpen(true)}
          />
        )
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <SortChip
          report={report}
          sort={options.sort}
          onChange={(sort) => updateOptions({ sort })}
        />
        <LevelFilter
          offersEachGroup
          entries={sheet.scoredEntries}
          value={options.levelId}
          onChange={(levelId) => updateOptions({ levelId })}
        />
        <TeamFilter
          entries={sheet.scoredEntries}
          value={options.teamId}
          onChange={(teamId) => updateOptions({ teamId })}
        />
      </ScrollView>
      {hasRows ? (
        <ReportTable
          report={report}
          listKey={JSON.stringify(options)}
          onSortChange={(sort) => updateOptions({ sort })}
          onRowPress={openScoreEntry}
        />
      ) : (
        <NoMatches onShowAll={() => updateOptions(NO_FILTERS)} />
      )}
      {isEmailDialogOpen && (
        <SendDialog
          title={t('email.reportTitle')}
          buildMessage={(formats) => buildReportEmail([report], formats, readDisplay())}
          onDismiss={() => setIsEmailDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipBar: { ...CENTERED_COLUMN, flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
