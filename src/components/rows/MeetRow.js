import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay, formatItemName, formatMonth, getYear, joinDetails } from '../../domain';
import { selectMeetTeamIds } from '../../redux';
import { CONTROL_RADIUS, createStyleHook } from '../../theme';
import { useRow, useToday } from '../hooks';
import { AppText, ListRow, useI18n } from '../ui';

/**
 * `details` replaces the meet type and team count. The year is added unless it is the current one.
 */
export default function MeetRow({ meet, details, showsYear, ...rowProps }) {
  const { t, locale } = useI18n();
  const meetType = useRow('meetTypes', meet.meetTypeId);
  const teamCount = useSelector((state) => selectMeetTeamIds(state, meet.id).length);
  const styles = useStyles();
  const today = useToday();
  const year = getYear(meet.date);
  const isYearShown = showsYear ?? year !== getYear(today);
  const shownDetails = details ?? [
    formatItemName(meetType, t),
    t('counts.teams', { count: teamCount }),
  ];

  const dateBadge = (
    <View style={styles.badge}>
      <AppText isCompact variant="labelSmall" color="onPrimaryContainer" style={styles.month}>
        {formatMonth(meet.date, locale)}
      </AppText>
      <AppText isCompact variant="scoreMedium" color="onPrimaryContainer" style={styles.day}>
        {formatDay(meet.date, locale)}
      </AppText>
    </View>
  );

  return (
    <ListRow
      leading={dateBadge}
      title={meet.name}
      description={joinDetails([isYearShown && year, ...shownDetails])}
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  month: { fontSize: 11, lineHeight: 13, textTransform: 'uppercase' },
  day: { lineHeight: 23 },
}));
