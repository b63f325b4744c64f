import areEqual from 'fast-deep-equal';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppIcon,
  AppText,
  Row,
  TeamCaption,
  Touchable,
  useI18n,
  useRow,
  useTables,
} from '../../components';
import { formatEventShortName, formatGymnastName, formatTeamName, joinDetails } from '../../domain';
import { selectOtherOpenRoutines } from '../../redux';
import { CONTROL_RADIUS, createStyleHook, SPACING, TOUCH_TARGET } from '../../theme';
import { useCurrentGymnastId } from './useCurrentTeamId';

const MAX_TEXT_WIDTH = 232;

function OpenRoutineButton({ teamId, eventId, gymnastId, onPress }) {
  const { t } = useI18n();
  const styles = useStyles();
  const tables = useTables('teams', 'schools');
  const event = useRow('events', eventId);
  const gymnast = useRow('gymnasts', gymnastId);
  const routine = joinDetails([formatEventShortName(event, t), formatGymnastName(gymnast)]);

  return (
    <Touchable
      role="button"
      aria-label={t('eventScoring.switchTeam', {
        team: formatTeamName(tables.teams[teamId], tables),
        routine,
      })}
      style={styles.button}
      onPress={() => onPress({ eventId, gymnastId })}
    >
      <Row>
        <AppIcon name="swap-horizontal" color="onPrimaryContainer" />
        <View style={styles.texts}>
          <TeamCaption isCompact variant="titleSmall" color="onPrimaryContainer" teamId={teamId} />
          <AppText isCompact color="onPrimaryContainer" numberOfLines={1} ellipsizeMode="middle">
            {routine}
          </AppText>
        </View>
      </Row>
    </Touchable>
  );
}

/** In a meet with line-ups, a button for the open routine of each other team. */
export default function TeamSwitcher({ page, focus }) {
  const styles = useStyles();
  const gymnastId = useCurrentGymnastId(focus);
  const routines = useSelector(
    (state) => selectOtherOpenRoutines(state, page, gymnastId),
    areEqual,
  );

  if (routines.length === 0) return null;
  return (
    <ScrollView
      // A new key scrolls back to the first button.
      key={routines.map(({ sectionId }) => sectionId).join()}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {routines.map(({ sectionId, ...routine }) => (
        <OpenRoutineButton key={sectionId} {...routine} onPress={focus.openTarget} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxs,
  },
  button: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  texts: { maxWidth: MAX_TEXT_WIDTH },
}));
