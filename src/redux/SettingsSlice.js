import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, DEFAULT_TOP_N, TOP_HALF } from '../domain';
import { dataReplaced } from './actions';

const initialState = {
  ...DEFAULT_PREFERENCES,
  deviceId: null,
  passwordEnabled: false,
  themeChangedAt: 0,
  // When a backup was last handed to the share sheet, whose outcome is unknown.
  lastBackupAt: null,
  lastBackupSavedAt: null,
  defaultTopN: DEFAULT_TOP_N,
  awardDepth: TOP_HALF,
  progressGymnastId: null,
  // { [gymnastId]: isFollowed }
  followChoices: {},
  // [{ fileName, createdAt, rowCounts }]: the restore points that version 1 wrote as backup files.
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
    builder.addCase(dataReplaced, (state, { payload }) => {
      Object.assign(state, payload.preferences);
    }),
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
