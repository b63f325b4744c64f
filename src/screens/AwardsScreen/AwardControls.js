import { StyleSheet, View } from 'react-native';
import { Caption, ChipTabs, Row, SelectChip, useI18n } from '../../components';
import {
  ALL_AROUND,
  EVERYONE,
  formatAwardDepth,
  formatAwardGroupSize,
  TOP_HALF,
} from '../../domain';

const MAX_RANK_COUNT = 15;
const DEPTHS = [
  TOP_HALF,
  EVERYONE,
  ...Array.from({ length: MAX_RANK_COUNT }, (_, index) => index + 1),
];

export default function AwardControls({
  steps,
  step,
  depth,
  getGroupName,
  onStepChange,
  onDepthChange,
}) {
  const { t } = useI18n();
  const groupSteps = steps.filter(({ group }) => group === step.group);

  const getGroupOptions = () =>
    steps
      .filter(({ group }, index) => group !== steps[index - 1]?.group)
      .map(({ id, group }) => ({
        value: id,
        label: getGroupName(group),
        description: formatAwardGroupSize(group, t),
      }));

  return (
    <View>
      <Row wraps style={styles.chips}>
        <SelectChip
          isWide
          title={t('awards.group')}
          label={getGroupName(step.group)}
          getOptions={getGroupOptions}
          value={groupSteps[0].id}
          onChange={onStepChange}
        />
        <SelectChip
          isWide
          title={t('awards.depth')}
          label={formatAwardDepth(depth, t)}
          getOptions={() => DEPTHS.map((value) => ({ value, label: formatAwardDepth(value, t) }))}
          value={depth}
          onChange={onDepthChange}
        >
          <Caption>{t('awards.depthHint')}</Caption>
        </SelectChip>
      </Row>
      {groupSteps.length > 1 && (
        <ChipTabs
          options={groupSteps.map(({ id, columnId, label }) => ({
            value: id,
            label: columnId === ALL_AROUND ? t('scores.allAroundCode') : label,
          }))}
          value={step.id}
          onChange={onStepChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
