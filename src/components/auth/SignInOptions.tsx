import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { useProviderSignIn } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import { GoogleLogo } from './GoogleLogo';

const PROVIDER_APPEARANCES = {
  apple: { variant: 'inverse', icon: 'logo-apple' },
  google: { variant: 'secondary', icon: <GoogleLogo /> },
} as const;

interface SignInOptionsProps {
  providerSignIn: ReturnType<typeof useProviderSignIn>;
  onSelectEmail: () => void;
}

export function SignInOptions({ providerSignIn, onSelectEmail }: SignInOptionsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { providers, pendingProvider, signIn } = providerSignIn;
  const isLocked = pendingProvider !== null;

  return (
    <View style={tw`gap-2.5`}>
      <Button
        icon="mail"
        label={t('auth.welcome.email')}
        isLocked={isLocked}
        onPress={onSelectEmail}
      />
      {providers.map((provider) => (
        <Button
          key={provider}
          {...PROVIDER_APPEARANCES[provider]}
          label={t(`auth.welcome.${provider}`)}
          isLocked={isLocked}
          isPending={pendingProvider === provider}
          onPress={() => signIn(provider)}
        />
      ))}
      <View>
        <AppText variant="caption" color="textSecondary" style={tw`text-center`}>
          {t('auth.welcome.consent')}
        </AppText>
        <LegalLinks />
      </View>
    </View>
  );
}
