import { StyleSheet } from 'react-native';
import { NameText, Row, useIsNarrow } from '../ui';
import MeetRow from './MeetRow';

/** A MeetRow with the text `outcome` and the element `total`, on a line of their own if it is narrow. */
export default function MeetOutcomeRow({ outcome, total, ...rowProps }) {
  const isNarrow = useIsNarrow();
  if (!isNarrow) return <MeetRow {...rowProps} details={[outcome]} trailing={total} />;

  return (
    <MeetRow {...rowProps} details={[]} hasChevron={!rowProps.action}>
      <Row>
        <NameText color="onSurfaceVariant" style={styles.outcome}>
          {outcome}
        </NameText>
        {total}
      </Row>
    </MeetRow>
  );
}

const styles = StyleSheet.create({
  outcome: { flex: 1 },
});
