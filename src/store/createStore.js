import {configureStore} from '@reduxjs/toolkit';
import {localValuesSlice} from './localValues.js';
import {recordsSlice} from './records.js';
import {syncStatusSlice} from './syncStatus.js';

/** Creates the store of one signed-in user. Each session has its own, so no state outlives a sign-out. */
export function createStore(userId) {
  return configureStore({
    reducer: {
      userId: () => userId,
      records: recordsSlice.reducer,
      syncStatus: syncStatusSlice.reducer,
      localValues: localValuesSlice.reducer,
    },
    // Both checks walk every record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
    devTools: false,
  });
}
