import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Repositories, Settings } from '../database';

/** The repositories whose rows the screens show. */
export const TABLE_NAMES = [
  'bookmarks',
  'lessonProgress',
  'locations',
  'missedWorship',
  'prayerAlerts',
  'quizResults',
  'readingPositions',
  'recordings',
  'reminders',
  'tasbihCounters',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** A copy of what is stored. It changes only after a write has succeeded. */
export type UserData = { settings: Settings } & {
  [Name in TableName]: Awaited<ReturnType<Repositories[Name]['listAll']>>;
};

export function createEmptyUserData(settings: Settings): UserData {
  return {
    settings,
    bookmarks: [],
    lessonProgress: [],
    locations: [],
    missedWorship: [],
    prayerAlerts: [],
    quizResults: [],
    readingPositions: [],
    recordings: [],
    reminders: [],
    tasbihCounters: [],
  };
}

export const userDataSlice = createSlice({
  name: 'userData',
  // The store preloads this slice, because the default settings depend on the device.
  initialState: {} as UserData,
  reducers: {
    userDataLoaded: (state, { payload }: PayloadAction<Partial<UserData>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { userDataLoaded } = userDataSlice.actions;
