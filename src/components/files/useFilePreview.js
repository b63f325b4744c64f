import { useEffect, useState } from 'react';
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

  // A step blocks the JavaScript thread, so it starts only once its name is rendered and painted.
  const reportStep = (name) => new Promise((resolve) => setStep({ name, onPainted: resolve }));
  useEffect(() => {
    if (step) waitForPaint().then(step.onPainted);
  }, [step]);

  const action = useAsyncAction(async (source) => {
    setStep(null);
    setPreview(await dispatch(readFile({ source, reportStep })));
  });
  return {
    ...action,
    step: action.isRunning ? step?.name : null,
    preview,
    discardPreview: () => setPreview(null),
  };
}
