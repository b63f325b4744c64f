import { StyleSheet } from 'react-native';
import { CheckRow, listRosterSelectionIds } from '../../components';
import { joinDetails, sortRows } from '../../domain';
import { SPACING } from '../../theme';

function describeTeam({ isNew, gymnasts }, t) {
  const storedCount = gymnasts.filter((gymnast) => gymnast.stored).length;
  const newCount = gymnasts.length - storedCount;
  return joinDetails([
    isNew && t('csv.newTeam'),
    newCount > 0 && t('csv.newGymnastCount', { count: newCount }),
    storedCount > 0 && t('csv.existingCount', { count: storedCount }),
  ]);
}

const listSchoolItems = (school, t) => [
  {
    id: school.id,
    title: school.name,
    description: t(school.isNew ? 'csv.newSchool' : 'csv.existingSchool'),
    selectionIds: listRosterSelectionIds([school]),
  },
  ...sortRows('teams', school.teams).map((team) => ({
    id: team.id,
    title: team.name,
    description: describeTeam(team, t),
    selectionIds: [team.id],
    isIndented: true,
  })),
];

/** CardList sections that choose among the `schools` of a file and their teams. */
export function buildSchoolSections({ schools, excludedIds, onChange }, t) {
  const exclusions = new Set(excludedIds);

  function renderItem({ title, description, selectionIds, isIndented }) {
    const excludedCount = selectionIds.filter((id) => exclusions.has(id)).length;
    function toggleSelection() {
      const ids = new Set(selectionIds);
      onChange(
        excludedCount === 0 ? [...excludedIds, ...ids] : excludedIds.filter((id) => !ids.has(id)),
      );
    }
    return (
      <CheckRow
        isDense
        title={title}
        description={description}
        isChecked={excludedCount === 0 || (excludedCount < selectionIds.length && 'mixed')}
        style={isIndented && styles.indented}
        onPress={toggleSelection}
      />
    );
  }

  const allItem = {
    id: 'all',
    title: t('common.selectAll'),
    selectionIds: listRosterSelectionIds(schools),
  };
  return [
    ...(schools.length > 1 ? [[allItem]] : []),
    ...sortRows('schools', schools).map((school) => listSchoolItems(school, t)),
  ].map((items, index) => ({
    id: `schools/${index}`,
    title: index === 0 ? t('csv.schoolsAndTeams') : undefined,
    items,
    renderItem,
  }));
}

const styles = StyleSheet.create({
  indented: { paddingLeft: SPACING.xxl },
});
