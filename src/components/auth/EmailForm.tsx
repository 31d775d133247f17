import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { normalizeEmail } from '@/domain/emailSignIn';
import { useTranslation } from '@/lib/i18n';

import { getSignInErrorMessage } from './getSignInErrorMessage';

interface EmailFormProps {
  initialText: string;
  error: Error | null;
  isPending: boolean;
  onChangeText: (text: string) => void;
  onSubmit: (email: string) => void;
}

export function EmailForm({
  initialText,
  error,
  isPending,
  onChangeText,
  onSubmit,
}: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  // Props reach the sheet's portal one render late, which would break IME composition.
  const [text, setText] = useState(initialText);
  const email = normalizeEmail(text);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  function submitEmail(): void {
    if (email !== '' && !isPending) onSubmit(email);
  }

  return (
    <>
      <AppText color="textSecondary">{t('auth.email.message')}</AppText>
      <TextField
        label={t('auth.email.label')}
        value={text}
        error={error ? getSignInErrorMessage(error, t) : undefined}
        language="en"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('auth.email.submit')}
        isDisabled={email === ''}
        isPending={isPending}
        onPress={submitEmail}
      />
    </>
  );
}
