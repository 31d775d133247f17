import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createIdentityService } from './identity';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

const identity = createIdentityService({ webClientId: 'web', iosClientId: 'ios' });

test('Apple is offered on iOS only', () => {
  expect(identity.providers).toEqual(Platform.OS === 'ios' ? ['apple', 'google'] : ['google']);
});

test('Google is not offered without a client id', () => {
  expect(createIdentityService({}).providers).not.toContain('google');
});

test('the Apple credential has the nonce that Apple received', async () => {
  signInAsync.mockResolvedValueOnce({ identityToken: 'apple-token' });

  const credential = await identity.signIn('apple');

  const { nonce } = signInAsync.mock.calls[0][0];
  expect(nonce).toHaveLength(36);
  expect(credential).toEqual({ provider: 'apple', idToken: 'apple-token', nonce });
});

test('the Apple credential has the authorization code', async () => {
  signInAsync.mockResolvedValueOnce({ identityToken: 'apple-token', authorizationCode: 'code' });

  await expect(identity.signIn('apple')).resolves.toMatchObject({ authorizationCode: 'code' });
});

test('a cancelled Apple dialog gives no credential', async () => {
  signInAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  await expect(identity.signIn('apple')).resolves.toBeNull();
});

test('any other Apple failure rejects', async () => {
  signInAsync.mockRejectedValueOnce(new Error('failed'));

  await expect(identity.signIn('apple')).rejects.toThrow('failed');
});

test('the Google credential has the identity token', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'google-token' } });

  await expect(identity.signIn('google')).resolves.toEqual({
    provider: 'google',
    idToken: 'google-token',
  });
});

test('a cancelled Google dialog gives no credential', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled' });

  await expect(identity.signIn('google')).resolves.toBeNull();
});

test('a Google response without an identity token rejects', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

  await expect(identity.signIn('google')).rejects.toThrow('no identity token');
});
