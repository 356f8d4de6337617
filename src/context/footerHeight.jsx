import {createContext, useContext, useState} from 'react';

const FooterHeightContext = createContext(null);

export function FooterHeightProvider({children}) {
  const heightState = useState(0);
  return <FooterHeightContext value={heightState}>{children}</FooterHeightContext>;
}

/** Returns `[height, setHeight]` for the controls at the bottom of the focused screen, which toasts stay above. */
export function useFooterHeight() {
  return useContext(FooterHeightContext);
}
