import {createContext, useContext, useState} from 'react';

const SignUpDraftContext = createContext(null);
const SignOutReasonContext = createContext(null);

/** Holds what must outlast the change between the signed-out and the signed-in screens. */
export function SignUpDraftProvider({children}) {
  const draftState = useState({});
  const signOutReasonState = useState(null);
  return (
    <SignUpDraftContext value={draftState}>
      <SignOutReasonContext value={signOutReasonState}>{children}</SignOutReasonContext>
    </SignUpDraftContext>
  );
}

/** Returns `[draft, setDraft]`: the `{birthDate, displayName}` that a new user gave before signing in. */
export function useSignUpDraft() {
  return useContext(SignUpDraftContext);
}

/** Returns `[reason, setReason]`: why the app signed the user out, as a key of `auth.signOutReasons`, or null. */
export function useSignOutReason() {
  return useContext(SignOutReasonContext);
}
