import {createResultQueue} from './resultQueue.js';

export function createPlatformSignIn() {
  const {setNextResult, takeResult} = createResultQueue();
  let account = {email: 'robin@example.com', displayName: 'Robin'};

  const standIn = {
    provider: 'apple',

    async requestCredential() {
      // The Auth emulator accepts plain JSON claims in place of a signed token.
      const claims = {sub: account.email, email: account.email, email_verified: true};
      return (
        takeResult() ?? {
          status: 'success',
          idToken: JSON.stringify(claims),
          displayName: account.displayName,
        }
      );
    },

    // Test controls.
    setNextResult,

    setAccount({email, displayName}) {
      account = {email, displayName};
    },

    setProvider(provider) {
      standIn.provider = provider;
    },
  };
  return standIn;
}
