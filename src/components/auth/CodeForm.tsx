import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCode } from '@/api/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { CODE_LENGTH } from '@/domain/emailSignIn';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import { CodeInput } from './CodeInput';
import { getSignInErrorMessage } from './getSignInErrorMessage';
import { ResendButton } from './ResendButton';

interface CodeFormProps {
  /** The state of the latest request, whether `onSubmit` or `onResend` started it. */
  error: Error | null;
  isPending: boolean;
  resendAvailableAt: number;
  onSubmit: (code: string) => void;
  onResend: () => void;
  /** A text button beside the resend button. */
  secondaryButton?: ReactNode;
}

export function CodeForm({
  error,
  isPending,
  resendAvailableAt,
  onSubmit,
  onResend,
  secondaryButton,
}: CodeFormProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [lastAction, setLastAction] = useState<'edit' | 'submit' | 'resend'>('edit');
  const visibleError = lastAction === 'edit' ? null : error;

  function submitCode(completeCode: string): void {
    setLastAction('submit');
    onSubmit(completeCode);
  }

  function changeCode(newCode: string): void {
    if (isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else setLastAction('edit');
  }

  function resendCode(): void {
    if (isPending) return;
    setCode('');
    setLastAction('resend');
    onResend();
  }

  return (
    <>
      <CodeInput
        code={code}
        isInvalid={getErrorCode(visibleError) === 'invalid_code'}
        onChangeCode={changeCode}
      />
      {visibleError && <FieldError message={getSignInErrorMessage(visibleError, t)} />}
      {lastAction === 'resend' && !isPending && !error && (
        <AppText role="alert" variant="note" color="primaryText">
          {t('auth.code.resent')}
        </AppText>
      )}
      <Button
        label={t('auth.code.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isPending={isPending && lastAction === 'submit'}
        onPress={() => submitCode(code)}
      />
      <View style={tw`-my-1 flex-row flex-wrap justify-between gap-x-3`}>
        <ResendButton
          key={resendAvailableAt}
          availableAt={resendAvailableAt}
          isPending={isPending && lastAction === 'resend'}
          onPress={resendCode}
        />
        {secondaryButton}
      </View>
    </>
  );
}
