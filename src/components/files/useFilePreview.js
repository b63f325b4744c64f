import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction, waitForPaint } from '../hooks';

/**
 * Returns an async action whose `run(source)` dispatches `readFile({ source, reportStep })`.
 * `step` is the last one reported, and `preview` holds the thunk's result until the user confirms or
 * discards it.
 */
export default function useFilePreview(readFile) {
  const dispatch = useDispatch();
  const [preview, setPreview] = useState(null);
  const [step, setStep] = useState(null);

  function reportStep(nextStep) {
    setStep(nextStep);
    return waitForPaint();
  }

  const action = useAsyncAction(async (source) => {
    setStep(null);
    setPreview(await dispatch(readFile({ source, reportStep })));
  });
  return {
    ...action,
    step: action.isRunning ? step : null,
    preview,
    discardPreview: () => setPreview(null),
  };
}
