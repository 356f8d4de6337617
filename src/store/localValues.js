// One user's values that stay on this device, such as drafts and filters. Write them with `session.setLocalValue`.
import {createSlice} from '@reduxjs/toolkit';

export const localValuesSlice = createSlice({
  name: 'localValues',
  initialState: {},
  reducers: {
    localValuesChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {localValuesChanged} = localValuesSlice.actions;

export function selectLocalValue(state, key) {
  return state.localValues[key] ?? null;
}

/** The keys that start with `keyPrefix` and have a value. The result is not memoised. */
export function selectLocalKeys(state, keyPrefix) {
  return Object.keys(state.localValues).filter(
    key => key.startsWith(keyPrefix) && selectLocalValue(state, key) !== null,
  );
}
