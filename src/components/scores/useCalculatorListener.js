import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onAdvance(routineKey)` when the calculator above this screen opens another routine. */
export default function useCalculatorListener(onAdvance) {
  const { calculatorRoutineKey } = useRoute().params;
  const handleAdvance = useEffectEvent(onAdvance);
  useEffect(() => {
    if (calculatorRoutineKey) handleAdvance(calculatorRoutineKey);
  }, [calculatorRoutineKey]);
}
