import { canOfferNotifications, isReceivingNotifications } from './notifications';

test.each([
  [true, 'granted', true],
  [true, 'denied', false],
  [true, 'undetermined', false],
  [false, 'granted', false],
])('with setting %s and permission %s, receiving is %s', (notifyEnabled, permission, expected) => {
  expect(isReceivingNotifications({ notifyEnabled, permission })).toBe(expected);
});

test.each([
  { name: 'a new account', state: {}, expected: true },
  { name: 'an account enabled on another phone', state: { notifyEnabled: true }, expected: true },
  { name: 'an account that was asked', state: { hasBeenAsked: true }, expected: false },
  { name: 'a denied permission', state: { permission: 'denied' }, expected: false },
  {
    name: 'an account that receives them',
    state: { notifyEnabled: true, permission: 'granted' },
    expected: false,
  },
])('canOfferNotifications is $expected for $name', ({ state, expected }) => {
  const initialState = { notifyEnabled: false, permission: 'undetermined', hasBeenAsked: false };

  expect(canOfferNotifications({ ...initialState, ...state })).toBe(expected);
});
