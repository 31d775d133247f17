import { FakeBilling } from './billing';
import { FakeIdentity } from './identity';
import { FakePush } from './push';

export interface Fakes {
  billing: FakeBilling;
  identity: FakeIdentity;
  push: FakePush;
}

declare global {
  /** Set by the dev entry point, for the end-to-end tests and the JavaScript console. */
  var santakuFakes: Fakes;
}

export function createFakes(): Fakes {
  return { billing: new FakeBilling(), identity: new FakeIdentity(), push: new FakePush() };
}
