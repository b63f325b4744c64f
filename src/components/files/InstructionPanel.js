import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { ActionButton, AppIcon, AppText, Caption, CircleBadge, Panel, Row } from '../ui';

/** Explains one step of a file transfer. It is marked by `icon` or by `stepNumber`. */
export default function InstructionPanel({ icon, stepNumber, title, message, action, children }) {
  return (
    <Panel>
      <Row style={styles.heading}>
        {icon ? <AppIcon name={icon} /> : <CircleBadge label={String(stepNumber)} />}
        <AppText role="heading" variant="titleMedium" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <Caption variant="bodyLarge">{message}</Caption>
      {children}
      {action && <ActionButton compact {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md },
  title: { flex: 1 },
});
