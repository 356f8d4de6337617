import {createContext, useContext} from 'react';

/** The adapters that the entry point hands to `App`. docs/platform.md describes them. */
export const PlatformContext = createContext(null);

export function usePlatform() {
  return useContext(PlatformContext);
}
