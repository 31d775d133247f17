import { Platform } from 'react-native';

import type { IdentityCredential, IdentityProvider, IdentityService } from '@/services/types';

/** The identity tokens that the dev server accepts, without their "dev:" prefix. */
export const TEST_LOGINS = ['history', 'free', 'new'] as const;
export type TestLogin = (typeof TEST_LOGINS)[number];

export class FakeIdentity implements IdentityService {
  readonly providers: IdentityProvider[] =
    Platform.OS === 'android' ? ['google'] : ['apple', 'google'];
  /** The account that either provider signs in to. Null simulates a cancelled dialog. */
  login: TestLogin | null = 'history';

  async signIn(provider: IdentityProvider): Promise<IdentityCredential | null> {
    return this.login && { provider, idToken: `dev:${this.login}` };
  }
}
