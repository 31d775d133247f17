import { randomUUID } from 'node:crypto';

import * as api from '@/api/generated';
import { client } from '@/api/generated/client.gen';

import type { FakeReceipt } from '../../dev/fakes/billing';
import type { TestLogin } from '../../dev/fakes/identity';
import { API_URL } from './environment';

client.setConfig({ baseURL: API_URL, proxy: false });

export function createEmailAddress(): string {
  return `learner-${randomUUID()}@example.com`;
}

export async function getEmailCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/email-codes?${new URLSearchParams({ email })}`);
  return ((await response.json()) as { code: string }).code;
}

export async function createEmailSession(email = createEmailAddress()): Promise<api.Session> {
  await api.requestEmailCode({ body: { email } });
  return (await api.verifyEmailCode({ body: { email, code: await getEmailCode(email) } })).data;
}

export async function createTestLoginSession(login: TestLogin): Promise<api.Session> {
  const body = { provider: 'google', idToken: `dev:${login}` } as const;
  return (await api.signInWithProvider({ body })).data;
}

export async function subscribe({ token }: api.Session): Promise<void> {
  const receipt: FakeReceipt = {
    transactionId: randomUUID(),
    startedAt: new Date().toISOString(),
    withTrial: false,
    autoRenew: true,
  };
  await api.submitReceipt({ body: { receipt: JSON.stringify(receipt) }, auth: token });
}
