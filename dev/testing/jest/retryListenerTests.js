// The Firestore emulator occasionally corrupts a listener's stream, which the SDK then abandons for a
// minute: https://github.com/firebase/firebase-tools/issues/8654. Every retry is logged.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
