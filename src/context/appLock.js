import {createContext, useContext} from 'react';

export const IsLockedContext = createContext(false);

/** Whether the app lock hides the signed-in screens, which stay mounted behind it. */
export function useIsLocked() {
  return useContext(IsLockedContext);
}
