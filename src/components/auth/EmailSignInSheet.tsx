import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRequestEmailCode, useVerifyEmailCode } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

interface SentCode {
  email: string;
  resendAvailableAt: number;
}

interface EmailSignInSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps the address and the step while closed, so that a stray swipe costs no new code. */
export function EmailSignInSheet({ isOpen, onClose }: EmailSignInSheetProps): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useRequestEmailCode();
  const verification = useVerifyEmailCode();
  const [draft, setDraft] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [step, setStep] = useState<'email' | 'code'>('email');

  function requestCode(email: string): void {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: ({ resendAfterSeconds }) => {
        setSentCode({ email, resendAvailableAt: Date.now() + resendAfterSeconds * 1000 });
        setStep('code');
      },
    });
  }

  function submitEmail(email: string): void {
    const hasRecentCode = sentCode?.email === email && Date.now() < sentCode.resendAvailableAt;
    if (hasRecentCode) setStep('code');
    else requestCode(email);
  }

  function changeDraft(text: string): void {
    setDraft(text);
    if (codeRequest.isError) codeRequest.reset();
  }

  function verifyCode(email: string, code: string): void {
    codeRequest.reset();
    verification.mutate({ email, code });
  }

  function editAddress(): void {
    codeRequest.reset();
    setStep('email');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`auth.${step}.title`)}>
      {step === 'code' && sentCode ? (
        <>
          <View>
            <AppText weight="bold" language="en">
              {sentCode.email}
            </AppText>
            <AppText color="textSecondary">{t('auth.code.sent')}</AppText>
          </View>
          <CodeForm
            error={verification.error ?? codeRequest.error}
            isPending={verification.isPending || codeRequest.isPending}
            resendAvailableAt={sentCode.resendAvailableAt}
            onSubmit={(code) => verifyCode(sentCode.email, code)}
            onResend={() => requestCode(sentCode.email)}
            secondaryButton={
              <Button variant="text" label={t('auth.code.changeAddress')} onPress={editAddress} />
            }
          />
        </>
      ) : (
        <EmailForm
          initialText={draft}
          error={codeRequest.error}
          isPending={codeRequest.isPending}
          onChangeText={changeDraft}
          onSubmit={submitEmail}
        />
      )}
    </Sheet>
  );
}
