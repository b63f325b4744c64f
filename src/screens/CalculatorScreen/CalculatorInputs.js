import { useState } from 'react';
import { AddRow, CardGroup, IconAction, InputRow, ScoreInput, useI18n } from '../../components';
import {
  DEDUCTION_INPUT,
  formatScore,
  getFieldState,
  JUDGE_COUNT_RANGE,
  listRequiredInputs,
} from '../../domain';

function CalculatorField({ calculator, name, label, hint, action }) {
  const { t } = useI18n();
  const { form, focusRegistry } = calculator;
  const [isFinal, setIsFinal] = useState(true);
  const field = getFieldState({ text: form.texts[name] ?? '', isFinal });
  const reading = field.isShorthand && {
    text: t('scores.readsAs', { score: formatScore(field.value) }),
    color: 'primary',
  };

  function editText(text) {
    setIsFinal(false);
    calculator.setText(name, text);
  }

  return (
    <InputRow
      label={label}
      notes={[reading || { text: hint }]}
      error={field.errorKey && t(field.errorKey)}
    >
      {action}
      <ScoreInput
        focusRegistry={focusRegistry}
        focusKey={name}
        aria-label={label}
        value={field.text}
        hasError={Boolean(field.errorKey)}
        onChangeText={editText}
        onBlur={() => setIsFinal(true)}
        onSubmitEditing={() => calculator.moveFocus(1)}
      />
    </InputRow>
  );
}

/** `calculator` is the result of useCalculator. */
export default function CalculatorInputs({ calculator }) {
  const { t } = useI18n();
  const { form, changeSetup } = calculator;
  const { judgeCount } = form;
  const isAverage = form.mode === 'average';
  const sumLabels = [t('calculator.difficulty'), t('calculator.execution')];

  const removeAction = isAverage && judgeCount > JUDGE_COUNT_RANGE.min && (
    <IconAction
      icon="minus-circle-outline"
      label={t('calculator.removeJudge')}
      onPress={() => changeSetup({ judgeCount: judgeCount - 1 })}
    />
  );

  return (
    <CardGroup>
      {listRequiredInputs(form).map((name, index) => (
        <CalculatorField
          key={name}
          calculator={calculator}
          name={name}
          label={isAverage ? t('calculator.judge', { position: index + 1 }) : sumLabels[index]}
          action={index === judgeCount - 1 && removeAction}
        />
      ))}
      {isAverage && judgeCount < JUDGE_COUNT_RANGE.max && (
        <AddRow
          label={t('calculator.addJudge')}
          onPress={() => changeSetup({ judgeCount: judgeCount + 1 })}
        />
      )}
      <CalculatorField
        calculator={calculator}
        name={DEDUCTION_INPUT}
        label={t('calculator.deduction')}
        hint={t('calculator.deductionHint')}
      />
    </CardGroup>
  );
}
