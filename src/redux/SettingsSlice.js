import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES } from '../domain';
import { datasetReplaced } from './actions';

const initialState = {
  ...DEFAULT_PREFERENCES,
  deviceId: null,
  passwordEnabled: false,
  themeChangedAt: 0,
  lastBackupAt: null,
  progressGymnastId: null,
  // [{ fileName, createdAt, rowCounts }]: copies of the data that restores replaced, newest first.
  restorePoints: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(datasetReplaced, (state, { payload }) => {
      Object.assign(state, payload.preferences, { restorePoints: payload.restorePoints });
    }),
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
