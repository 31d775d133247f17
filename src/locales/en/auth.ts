import type { auth as ja } from '@/locales/ja/auth';
import type { Translation } from '@/locales/types';

export const auth: Translation<typeof ja> = {
  welcome: {
    title: 'Exam grammar,\nin three choices.',
    subtitle: '540 questions, and a new one every morning.',
    email: 'Continue with e-mail',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
    consent: 'By continuing, you agree to the following.',
    failed: 'Couldn’t sign you in',
  },
  email: {
    title: 'Enter your e-mail',
    message: 'New or returning, you get a 6-digit code. No password needed.',
    label: 'E-mail address',
    submit: 'Send code',
  },
  code: {
    title: 'Enter your code',
    sent: 'We sent a 6-digit code to this address.',
    linking: 'To confirm it’s you, we sent a 6-digit code to this account’s e-mail address.',
    label: 'Verification code',
    submit: 'Sign in',
    resendIn: 'Resend in %{time}',
    resend: 'Resend code',
    resent: 'We sent a new code. If it doesn’t arrive, check your spam folder.',
    changeAddress: 'Change address',
  },
  errors: {
    invalidEmail: 'Enter an address like name@example.com.',
    invalidCode: 'That code is wrong or has expired.',
    rateLimited: {
      one: 'Too many tries. Try again in about a minute.',
      other: 'Too many tries. Try again in about %{count} minutes.',
    },
    offline: 'No connection. Check your Wi-Fi or mobile data and try again.',
    timeout: 'The server isn’t responding. Wait a moment and try again.',
    unknown: 'Sign-in isn’t available right now. Wait a moment and try again.',
  },
  legal: { terms: 'Terms', privacy: 'Privacy policy' },
};
