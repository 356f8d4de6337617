import {createContext, useContext, useState} from 'react';

const SignUpDraftContext = createContext(null);

/** Carries what a new user entered before signing in, `{birthDate, displayName}`, to the profile form. */
export function SignUpDraftProvider({children}) {
  return <SignUpDraftContext value={useState({})}>{children}</SignUpDraftContext>;
}

/** Returns `[draft, setDraft]`. */
export function useSignUpDraft() {
  return useContext(SignUpDraftContext);
}
