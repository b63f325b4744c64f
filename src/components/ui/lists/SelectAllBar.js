import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { ActionButton } from '../controls';
import { useI18n } from '../hooks';
import { Row } from '../layout';
import { Caption } from '../text';

export default function SelectAllBar({ title, allIds, selectedIds, onChange }) {
  const { t } = useI18n();
  const isAllSelected = selectedIds.length === allIds.length;
  return (
    <Row style={styles.bar}>
      <Caption role="heading" variant="titleSmall" style={styles.title}>
        {title}
      </Caption>
      <ActionButton
        emphasis="text"
        label={t(isAllSelected ? 'common.selectNone' : 'common.selectAll')}
        onPress={() => onChange(isAllSelected ? [] : allIds)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
