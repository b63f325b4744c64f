import { useRef, useState } from 'react';
import { UserFacingError } from '../../domain';
import { useI18n } from '../ui';

// Parsing or formatting a large file blocks the JavaScript thread, so the spinner must draw first.
export const waitForPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

async function settleAction(action) {
  try {
    return { result: await action() };
  } catch (error) {
    return { error };
  }
}

/**
 * Runs `action` at most once at a time, which absorbs double taps. A UserFacingError becomes
 * `errorMessage`, and any other error is rethrown to the error boundary. `run` resolves to the
 * action's result, or to undefined if the action failed or was already running.
 */
export default function useAsyncAction(action) {
  const { t } = useI18n();
  const [{ isRunning, error }, setStatus] = useState({ isRunning: false });
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isRunning: true });
    await waitForPaint();
    const outcome = await settleAction(() => action(...args));
    isRunningRef.current = false;
    setStatus({ isRunning: false, error: outcome.error });
    return outcome.result;
  }

  if (error && !(error instanceof UserFacingError)) throw error;
  return { run, isRunning, errorMessage: error && t(error.messageKey, error.params) };
}
