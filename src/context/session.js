import {createContext, useContext} from 'react';

export const SessionContext = createContext(null);

/** Returns the signed-in user's session, which every service function takes as its first argument. */
export function useSession() {
  return useContext(SessionContext);
}
