import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin, statusCodes} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

async function requestAppleCredential() {
  try {
    const {identityToken, nonce, fullName, authorizationCode} = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The name is returned only when FULL_NAME is first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    return {
      status: 'success',
      idToken: identityToken,
      rawNonce: nonce,
      authorizationCode,
      displayName: fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return {status: 'cancelled'};
    }
    throw error;
  }
}

async function requestGoogleCredential(webClientId) {
  GoogleSignin.configure({webClientId});
  try {
    await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
    const {type, data} = await GoogleSignin.signIn();
    if (type === 'cancelled') {
      return {status: 'cancelled'};
    }
    // Firebase holds the session. Without this, the next request would skip the account chooser.
    await GoogleSignin.signOut();
    return {
      status: 'success',
      idToken: data.idToken,
      displayName: data.user.givenName ?? undefined,
    };
  } catch (error) {
    if (error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) {
      return {status: 'unavailable'};
    }
    throw error;
  }
}

export function createPlatformSignIn({isAppleEnabled, googleWebClientId}) {
  if (Platform.OS === 'ios' && isAppleEnabled && appleAuth.isSupported) {
    return {provider: 'apple', requestCredential: requestAppleCredential};
  }
  if (Platform.OS === 'android' && googleWebClientId) {
    return {
      provider: 'google',
      requestCredential: () => requestGoogleCredential(googleWebClientId),
    };
  }
  return {provider: null, requestCredential: async () => ({status: 'unavailable'})};
}
