import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LOCKOUT_DURATION_MS, lockoutCleared, selectLockoutEndsAt } from '../../redux';
import { useI18n } from '../ui';

const TICK_MS = 1000;

/** Counts an active lockout down and ends it. Returns its message, or null if there is none. */
export default function useLockout() {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const endsAt = useSelector(selectLockoutEndsAt);
  const [remainingMs, setRemainingMs] = useState(LOCKOUT_DURATION_MS);

  useEffect(() => {
    if (endsAt === null) return undefined;
    let timer;
    // `limitMs` falls with every tick, so setting the clock back cannot extend the lockout.
    function updateCountdown(limitMs) {
      const nextRemainingMs = Math.min(limitMs, endsAt - Date.now());
      setRemainingMs(nextRemainingMs);
      if (nextRemainingMs <= 0) dispatch(lockoutCleared());
      else {
        timer = setTimeout(
          updateCountdown,
          Math.min(TICK_MS, nextRemainingMs),
          nextRemainingMs - TICK_MS,
        );
      }
    }
    updateCountdown(LOCKOUT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [endsAt, dispatch]);

  return endsAt === null
    ? null
    : t('password.lockout', { seconds: Math.ceil(remainingMs / TICK_MS) });
}
