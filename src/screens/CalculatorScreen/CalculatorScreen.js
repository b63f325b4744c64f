import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  ArrowToolbar,
  Caption,
  HeaderScore,
  LeaveGuard,
  Screen,
  ScrollBody,
  Segments,
  useI18n,
  useRow,
} from '../../components';
import {
  formatItemName,
  formatScore,
  formatScoringName,
  MIN_TRIMMED_JUDGE_COUNT,
} from '../../domain';
import { selectEntry, selectIsScoreSuspect } from '../../redux';
import CalculatorInputs from './CalculatorInputs';
import useCalculator from './useCalculator';

export default function CalculatorScreen({ route }) {
  const { meetId, gymnastId, eventId, page } = route.params;
  const routineKey = { meetId, gymnastId, eventId };
  const { t } = useI18n();
  const meet = useRow('meets', meetId);
  const event = useRow('events', eventId);
  const entry = useSelector((state) => selectEntry(state, meetId, gymnastId));
  const calculator = useCalculator(routineKey, page);
  const { form, result } = calculator;
  const isSuspect = useSelector((state) =>
    selectIsScoreSuspect(state, routineKey, entry.levelId, result.value),
  );
  const hasResult = result.value !== null;

  const footer = (
    <>
      <ArrowToolbar isBesideTwoButtons={calculator.hasNext} onMoveFocus={calculator.moveFocus} />
      {calculator.hasNext && hasResult && (
        <ActionButton
          grows
          emphasis="tonal"
          label={t('calculator.useAndNext')}
          onPress={calculator.applyAndAdvance}
        />
      )}
      <ActionButton
        grows
        label={
          hasResult
            ? t('calculator.use', { score: formatScore(result.value) })
            : t('eventScoring.next')
        }
        disabled={Boolean(result.errorKey)}
        onPress={calculator.applyAndClose}
      />
    </>
  );

  return (
    <Screen
      title={formatScoringName(entry, meet)}
      subtitle={formatItemName(event, t)}
      headerContent={
        <HeaderScore
          label={t('scores.score')}
          value={result.value}
          caption={result.errorKey ? t(result.errorKey) : isSuspect && t('scores.overTen')}
        />
      }
      footer={footer}
    >
      <ScrollBody hasInputs>
        <Segments
          label={t('calculator.title')}
          options={[
            { value: 'average', label: t('calculator.average') },
            { value: 'sum', label: t('calculator.sum') },
          ]}
          value={form.mode}
          onChange={(mode) => calculator.changeSetup({ mode })}
        />
        <CalculatorInputs calculator={calculator} />
        {form.mode === 'average' && form.judgeCount >= MIN_TRIMMED_JUDGE_COUNT && (
          <Caption style={styles.hint}>{t('calculator.trimHint')}</Caption>
        )}
      </ScrollBody>
      <LeaveGuard
        title={t('leave.formTitle')}
        message={t('leave.formMessage')}
        shouldConfirm={calculator.hasUnsavedInputs}
        onLeave={calculator.discardInputs}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
