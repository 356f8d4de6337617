import {createContext, useContext} from 'react';

export const IsLockedContext = createContext(false);

/** Whether the app lock hides the signed-in screens, which stay mounted behind it. */
export function useIsLocked() {
  return useContext(IsLockedContext);
}

/** The function that tells the lock that the user has just chosen a PIN, so that it does not ask for it. */
export const MarkAuthenticatedContext = createContext(null);
