import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {
  ActionButton,
  HeaderAction,
  LevelFilter,
  NoMatches,
  NoScoresScreen,
  PrintDialog,
  Screen,
  SendDialog,
  TeamFilter,
  useDisplayReader,
  useI18n,
  useStableNavigation,
  useTables,
} from '../../components';
import {
  buildMeetReport,
  buildReportEmail,
  buildResultsSheet,
  DEFAULT_SORT,
  EACH_GROUP,
  formatMeetAndDate,
  formatReportsHtml,
  getToday,
  listReportRows,
} from '../../domain';
import { selectMeetSheet } from '../../redux';
import { CENTERED_COLUMN, SPACING } from '../../theme';
import ReportTable from './ReportTable';
import SortChip from './SortChip';
import TableKey from './TableKey';

const NO_FILTERS = { levelId: null, teamId: null };

export default function MeetReportScreen({ route }) {
  const { meetId } = route.params;
  const { t, locale } = useI18n();
  const navigation = useStableNavigation();
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const tables = useTables('teams', 'schools', 'levels', 'events');
  const readDisplay = useDisplayReader();
  const [options, setOptions] = useState({
    ...NO_FILTERS,
    sort: DEFAULT_SORT,
    levelId: sheet.meet.isHosted ? EACH_GROUP : null,
  });
  const [openDialog, setOpenDialog] = useState(null);
  const display = { tables, t, locale };
  const report = buildMeetReport(sheet, tables, options);

  const updateOptions = (changed) => setOptions({ ...options, ...changed });

  const openScoreEntry = useLatestCallback((gymnastId) =>
    navigation.navigate('ScoreEntry', {
      meetId,
      gymnastId,
      gymnastIds: listReportRows(report).map(({ id }) => id),
    }),
  );

  const closeDialog = () => setOpenDialog(null);
  const buildReports = () => [buildResultsSheet(sheet, tables, { ...options, today: getToday() })];
  const buildDocument = () => ({
    title: sheet.meet.name,
    date: sheet.meet.date,
    html: formatReportsHtml(buildReports(), readDisplay()),
  });

  const headerProps = {
    title: t('report.title'),
    subtitle: formatMeetAndDate(sheet.meet, { locale }),
  };
  if (sheet.scoredEntries.length === 0) {
    return <NoScoresScreen {...headerProps} meetId={meetId} />;
  }

  const hasRows = report.sections.length > 0;
  return (
    <Screen
      {...headerProps}
      actions={
        hasRows && (
          <>
            <HeaderAction
              icon="printer-outline"
              label={t('print.title')}
              onPress={() => setOpenDialog('print')}
            />
            <HeaderAction
              icon="share-variant"
              label={t('report.share')}
              onPress={() => setOpenDialog('send')}
            />
          </>
        )
      }
      footer={
        hasRows && (
          <ActionButton
            grows
            icon="email-outline"
            label={t('email.action')}
            onPress={() => setOpenDialog('send')}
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
          display={display}
          sort={options.sort}
          filterKey={`${options.levelId}/${options.teamId}`}
          footer={<TableKey sheet={sheet} report={report} display={display} />}
          onSortChange={(sort) => updateOptions({ sort })}
          onRowPress={openScoreEntry}
        />
      ) : (
        <NoMatches onShowAll={() => updateOptions(NO_FILTERS)} />
      )}
      {openDialog === 'print' && (
        <PrintDialog
          message={t('print.reportHint')}
          buildDocument={buildDocument}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'send' && (
        <SendDialog
          title={t('email.reportTitle')}
          buildMessage={(formats) => buildReportEmail(buildReports(), formats, readDisplay())}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipBar: { ...CENTERED_COLUMN, flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
