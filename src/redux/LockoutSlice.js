import { createSlice } from '@reduxjs/toolkit';

export const LOCKOUT_DURATION_MS = 30000;
const MAX_FAILED_ATTEMPTS = 5;

// Persisted, so that a force-quit resets neither field. `endsAt` is a timestamp during a lockout.
const initialState = { failedAttemptCount: 0, endsAt: null };

export const lockoutSlice = createSlice({
  name: 'lockout',
  initialState,
  reducers: {
    passwordRejected(state, { payload: now }) {
      state.failedAttemptCount += 1;
      if (state.failedAttemptCount >= MAX_FAILED_ATTEMPTS) state.endsAt = now + LOCKOUT_DURATION_MS;
    },
    lockoutCleared: () => initialState,
  },
});

export const { passwordRejected, lockoutCleared } = lockoutSlice.actions;

export const selectLockoutEndsAt = (state) => state.lockout.endsAt;
