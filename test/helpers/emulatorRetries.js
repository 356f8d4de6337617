// The Firestore emulator has occasional faults of its own when listeners start or stop (docs/testing.md).
jest.retryTimes(2, {logErrorsBeforeRetry: true});
