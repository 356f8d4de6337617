// The Firestore emulator occasionally withholds a write that is made while a listener starts (docs/testing.md).
jest.retryTimes(2, {logErrorsBeforeRetry: true});
