// The public identifiers of one deployment. None of them is a secret.

/** From the Firebase console: Project settings, Your apps, Web app. */
const FIREBASE_OPTIONS = {
  apiKey: '',
  projectId: '',
};

/** A provider's button is hidden until it is configured here. */
export const SIGN_IN_OPTIONS = {
  isAppleEnabled: false,
  appleBundleId: 'app.alcove.planner',
  googleWebClientId: '',
};

export function getFirebaseOptions() {
  const unsetNames = Object.keys(FIREBASE_OPTIONS).filter(name => !FIREBASE_OPTIONS[name]);
  if (unsetNames.length > 0) {
    throw new Error(
      `FIREBASE_OPTIONS in src/config/deployment.js has no value for: ${unsetNames.join(', ')}`,
    );
  }
  return FIREBASE_OPTIONS;
}
