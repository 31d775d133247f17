import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineScreen } from '@/components/app/OfflineScreen';
import { EmailSignInSheet } from '@/components/auth/EmailSignInSheet';
import { getSignInErrorMessage } from '@/components/auth/getSignInErrorMessage';
import { LinkingCodeSheet } from '@/components/auth/LinkingCodeSheet';
import { SignInOptions } from '@/components/auth/SignInOptions';
import { WelcomeHeadline } from '@/components/auth/WelcomeHeadline';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { HeroScrollView } from '@/components/ui/HeroScrollView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProviderSignIn } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function WelcomeScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const providerSignIn = useProviderSignIn();
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  // An open sheet reports a lost connection beside its field and keeps what was typed.
  const isSheetOpen = isEmailSheetOpen || providerSignIn.needsEmailCode;

  return (
    <>
      {isOnline || isSheetOpen ? (
        <Screen hasHero>
          <HeroScrollView hero={<WelcomeHero />}>
            {providerSignIn.error && !providerSignIn.needsEmailCode ? (
              <View style={tw`grow justify-center`}>
                <Notice
                  tone="danger"
                  title={t('auth.welcome.failed')}
                  message={getSignInErrorMessage(providerSignIn.error, t)}
                />
              </View>
            ) : (
              <WelcomeHeadline />
            )}
            <SignInOptions
              providerSignIn={providerSignIn}
              onSelectEmail={() => setIsEmailSheetOpen(true)}
            />
          </HeroScrollView>
        </Screen>
      ) : (
        <OfflineScreen onConnected={providerSignIn.reset} />
      )}
      <EmailSignInSheet isOpen={isEmailSheetOpen} onClose={() => setIsEmailSheetOpen(false)} />
      {providerSignIn.needsEmailCode && <LinkingCodeSheet providerSignIn={providerSignIn} />}
    </>
  );
}
