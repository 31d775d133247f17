import { screen } from '@testing-library/react-native';

import { EMAIL_CODE } from '../../dev/api/fixtures';
import { HttpError } from '../../dev/api/state';
import { advanceTime, enterText, pressButton, pressControl } from '../support/actions';
import { renderApp, setOnline } from '../support/renderApp';
import { findHome } from '../support/screens';

const EMAIL = 'haruka@example.com';

const renderWelcome = (arrange) => renderApp({ isSignedIn: false, arrange });
const enterCode = (code) => enterText('Verification code', code);

async function requestCode(email = EMAIL) {
  await pressButton('Continue with e-mail');
  await enterText('E-mail address', email);
  await pressButton('Send code');
}

describe('e-mail sign-in', () => {
  test('the sixth digit signs in without a further tap', async () => {
    await renderWelcome();
    await requestCode();

    await enterCode(EMAIL_CODE);

    expect(await findHome()).toBeOnTheScreen();
  });

  test('full-width input is sent as ASCII', async () => {
    const { api } = await renderWelcome();
    await requestCode(' Ｈａｒｕｋａ＠example.com');

    await enterCode('１２３４５６');

    const [{ body }] = api.getRequests('POST /auth/email/verify');
    expect(body).toMatchObject({ email: EMAIL, code: '123456' });
  });

  test('the request carries the time zone of the phone', async () => {
    const { api } = await renderWelcome();
    await requestCode();

    await enterCode(EMAIL_CODE);

    expect(api.getRequests('POST /auth/email/verify')[0].body.timezone).toBe('Asia/Tokyo');
  });

  test('the code field asks the system for one-time-code autofill', async () => {
    await renderWelcome();

    await requestCode();

    expect(screen.getByLabelText('Verification code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test.each([
    [new HttpError(422, 'invalid_request'), 'Enter an address like name@example.com.'],
    [new HttpError(429, 'rate_limited', { 'retry-after': '540' }), /Try again in about 9 minutes/],
    [new HttpError(503, 'mail_unavailable'), /^Sign-in isn’t available right now/],
    ['offline', /^No connection/],
  ])('a refused request (%s) is explained and keeps the address', async (failure, message) => {
    await renderWelcome(({ api }) => api.failRoute('POST /auth/email/request', failure));

    await requestCode();

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('a wrong code shows an error beside the field', async () => {
    await renderWelcome();
    await requestCode();

    await enterCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  test('typing after a wrong code starts a new one and clears the error', async () => {
    await renderWelcome();
    await requestCode();
    await enterCode('000000');

    await enterCode('0000001');

    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('1');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a code that met an outage can be submitted again', async () => {
    const { api } = await renderWelcome();
    await requestCode();
    const restoreRoute = api.failRoute('POST /auth/email/verify', 'offline');
    await enterCode(EMAIL_CODE);
    restoreRoute();

    await pressButton('Sign in');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('resending is disabled during the countdown', async () => {
    await renderWelcome();
    await requestCode();

    await advanceTime(18_000);

    expect(screen.getByRole('button', { name: 'Resend in 0:42' })).toBeDisabled();
  });

  test('resending requests a new code and restarts the countdown', async () => {
    const { api } = await renderWelcome();
    await requestCode();
    await advanceTime(60_000);

    await pressButton('Resend code');

    expect(api.getRequests('POST /auth/email/request')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Resend in 1:00' })).toBeOnTheScreen();
  });

  test('changing the address starts from the previous one', async () => {
    await renderWelcome();
    await requestCode();

    await pressButton('Change address');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('an unchanged address returns to the code that was just sent', async () => {
    const { api } = await renderWelcome();
    await requestCode();
    await pressButton('Change address');

    await pressButton('Send code');

    expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/email/request')).toHaveLength(1);
  });

  test('a closed sheet reopens at the code step', async () => {
    await renderWelcome();
    await requestCode();
    await pressButton('Close');

    await pressButton('Continue with e-mail');

    expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
  });
});

describe('provider sign-in', () => {
  test('Google signs in', async () => {
    await renderWelcome();

    await pressButton('Continue with Google');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('the request carries the time zone of the phone', async () => {
    const { api } = await renderWelcome();

    await pressButton('Continue with Google');

    expect(api.getRequests('POST /auth/oauth')[0].body.timezone).toBe('Asia/Tokyo');
  });

  test('a cancelled dialog shows no error', async () => {
    await renderWelcome(({ services }) => (services.identity.login = null));

    await pressButton('Continue with Google');

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
    expect(screen.queryByText('Couldn’t sign you in')).toBeNull();
  });

  test('a refused identity token shows an error', async () => {
    const failure = new HttpError(400, 'invalid_identity_token');
    await renderWelcome(({ api }) => api.failRoute('POST /auth/oauth', failure));

    await pressButton('Continue with Google');

    expect(await screen.findByText('Couldn’t sign you in')).toBeOnTheScreen();
  });

  test('linking to an existing account sends the e-mailed code', async () => {
    const { api } = await renderWelcome();
    const failure = new HttpError(409, 'email_code_required');
    const restoreRoute = api.failRoute('POST /auth/oauth', failure);
    await pressButton('Continue with Google');
    restoreRoute();

    await enterCode(EMAIL_CODE);

    expect(await findHome()).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/oauth')[1].body).toMatchObject({ emailCode: EMAIL_CODE });
  });
});

test.each([
  ['Terms', 'terms'],
  ['Privacy policy', 'privacy'],
])('the %s link opens its page', async (name, path) => {
  const { services } = await renderWelcome();

  await pressControl('link', name);

  expect(services.links.openPage).toHaveBeenCalledWith(`https://api.test/${path}?lang=en`);
});

test('losing the connection shows "Connection required"', async () => {
  const app = await renderWelcome();

  await setOnline(app, false);

  expect(screen.getByRole('heading', { name: 'Connection required' })).toBeOnTheScreen();
});
