import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppDialog,
  AppText,
  buildItemOptions,
  Caption,
  ChipTabs,
  Column,
  Row,
  SegmentsField,
  useI18n,
  useTables,
} from '../../components';
import { filterEntries, listEntryLevels, splitByBirthYear } from '../../domain';
import { SPACING } from '../../theme';

const YEAR_COUNT_OPTIONS = [1, 2, 3].map((value) => ({ value, label: String(value) }));

const findUndividedLevel = (levels, entries) =>
  levels.find(({ id }) => !entries.some((entry) => entry.levelId === id && entry.division));

export default function SplitLevelDialog({ entries, onAssign, onDismiss }) {
  const { t } = useI18n();
  const tables = useTables('levels');
  const levels = listEntryLevels(entries, tables);
  const [levelId, setLevelId] = useState(
    () => (findUndividedLevel(levels, entries) ?? levels[0]).id,
  );
  const [yearCount, setYearCount] = useState(1);

  const levelEntries = filterEntries(entries, { levelId });
  const divisions = splitByBirthYear(levelEntries, yearCount, t);
  const undatedCount = levelEntries.filter((entry) => !entry.gymnast.birthYear).length;

  function assignDivisions() {
    const assignments = divisions.flatMap((division) =>
      division.entries.map(({ id }) => [id, { division: division.name }]),
    );
    onAssign(Object.fromEntries(assignments));
    onDismiss();
  }

  return (
    <AppDialog
      title={t('entries.split')}
      confirmAction={{
        label: t('entries.splitAction'),
        disabled: divisions.length === 0,
        onPress: assignDivisions,
      }}
      onDismiss={onDismiss}
    >
      <Column style={styles.content}>
        <ChipTabs options={buildItemOptions(levels, t)} value={levelId} onChange={setLevelId} />
        <SegmentsField
          label={t('entries.yearsPerDivision')}
          options={YEAR_COUNT_OPTIONS}
          value={yearCount}
          onChange={setYearCount}
        />
        {divisions.map((division) => (
          <Row key={division.name} accessible style={styles.division}>
            <AppText variant="titleMedium">{division.name}</AppText>
            <Caption>{t('counts.gymnasts', { count: division.entries.length })}</Caption>
          </Row>
        ))}
        {undatedCount > 0 && <Caption>{t('entries.noBirthYear', { count: undatedCount })}</Caption>}
      </Column>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  division: { justifyContent: 'space-between' },
});
