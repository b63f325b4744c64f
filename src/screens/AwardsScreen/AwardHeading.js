import { StyleSheet, View } from 'react-native';
import { AppIcon, EventIcon, NameText, Row, useAnnouncement } from '../../components';
import { formatAwardGroupSize, formatAwardName, joinDetails } from '../../domain';
import { SPACING } from '../../theme';

const ICON_SIZE = 48;

export default function AwardHeading({ step: { group, columnId }, groupName, display }) {
  const event = display.tables.events[columnId];
  const awardName = formatAwardName(columnId, display);
  useAnnouncement(joinDetails([awardName, groupName]), { isLive: true });

  return (
    <Row style={styles.heading}>
      {event ? (
        <EventIcon event={event} color="accent" size={ICON_SIZE} />
      ) : (
        <AppIcon
          name={group.isTeamGroup ? 'trophy-outline' : 'medal-outline'}
          color="accent"
          size={ICON_SIZE}
        />
      )}
      <View aria-live="polite" style={styles.titles}>
        <NameText isCompact role="heading" variant="headlineMedium" color="onHeader">
          {awardName}
        </NameText>
        <NameText isCompact variant="bodyLarge" color="onHeaderMuted">
          {joinDetails([groupName, !group.isTeamGroup && formatAwardGroupSize(group, display.t)])}
        </NameText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  titles: { flex: 1 },
});
