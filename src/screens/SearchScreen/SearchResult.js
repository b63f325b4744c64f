import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';
import {
  DETAIL_ROUTES,
  GymnastRow,
  ListRow,
  MeetRow,
  TABLE_ICONS,
  useI18n,
  useTables,
} from '../../components';
import { formatItemName, splitByMatches } from '../../domain';
import { createStyleHook, FONT_FAMILIES } from '../../theme';

export default function SearchResult({ tableName, result: { row, name }, query }) {
  const { t } = useI18n();
  const tables = useTables('meetTypes', 'schools');
  const styles = useStyles();
  const navigation = useNavigation();

  const markMatches = (fullText) =>
    splitByMatches(fullText, query).map(({ text, isMatch }, index) => (
      <Text key={index} style={isMatch && styles.match}>
        {text}
      </Text>
    ));

  const rowProps = {
    hasChevron: true,
    title: markMatches(row.name ?? name),
    onPress: () => navigation.navigate(DETAIL_ROUTES[tableName], { id: row.id }),
  };

  switch (tableName) {
    case 'gymnasts':
      return <GymnastRow {...rowProps} gymnast={row} />;
    case 'meets':
      return (
        <MeetRow
          {...rowProps}
          showsYear
          meet={row}
          details={[formatItemName(tables.meetTypes[row.meetTypeId], t), row.location]}
        />
      );
    case 'teams':
      return (
        <ListRow
          {...rowProps}
          icon={TABLE_ICONS.teams}
          description={markMatches(tables.schools[row.schoolId].name)}
        />
      );
    default:
      return <ListRow {...rowProps} icon={TABLE_ICONS.schools} />;
  }
}

const useStyles = createStyleHook((colors) => ({
  match: { backgroundColor: colors.warningContainer, fontFamily: FONT_FAMILIES.bold },
}));
