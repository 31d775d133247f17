import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { IdentityCredential, IdentityProvider, IdentityService } from '@/services/types';

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

function requireIdToken(provider: IdentityProvider, idToken: string | null): string {
  if (idToken === null) {
    throw new Error(`Provider "${provider}" returned no identity token.`);
  }
  return idToken;
}

async function signInWithApple(): Promise<IdentityCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce,
    });
    const idToken = requireIdToken('apple', identityToken);
    return { provider: 'apple', idToken, nonce, authorizationCode };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

async function signInWithGoogle(clientIds: GoogleClientIds): Promise<IdentityCredential | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  // Otherwise Android skips the account chooser and signs the previous learner in again.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return response.type === 'cancelled'
    ? null
    : { provider: 'google', idToken: requireIdToken('google', response.data.idToken) };
}

/** Offers Apple on iOS only, and Google only when this platform's client id is set. */
export function createIdentityService(googleClientIds: GoogleClientIds): IdentityService {
  const isIos = Platform.OS === 'ios';
  const providers: IdentityProvider[] = isIos ? ['apple'] : [];
  if (isIos ? googleClientIds.iosClientId : googleClientIds.webClientId) {
    providers.push('google');
  }
  return {
    providers,
    signIn: (provider) =>
      provider === 'apple' ? signInWithApple() : signInWithGoogle(googleClientIds),
  };
}
