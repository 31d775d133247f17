import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mark } from '@/components/mascots/Mark';
import { Mascot } from '@/components/mascots/Mascot';
import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { CARD_SHADOW } from '@/lib/themeTokens';

const SAMPLE_SENTENCE = 'Practice ___ perfect.';

/** An illustration of the daily notification as it arrives at `time`. */
export function NotificationPreview({ time }: { time: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={tw`mb-1 w-full rounded-card bg-primarySubtle px-3 pb-4 pt-14`}>
      <Mascot
        height={76}
        color="gold"
        face="open"
        rotation={4}
        hasSparkles
        style={tw`absolute right-5 top-1.5`}
      />
      <View
        style={[
          tw`flex-row items-center gap-2.5 rounded-2xl bg-surface p-3`,
          { boxShadow: CARD_SHADOW },
        ]}
      >
        <Mark size={38} />
        <View style={tw`flex-1`}>
          <View style={tw`flex-row items-center gap-1`}>
            <AppText variant="label" style={tw`flex-1`}>
              {t('settings.prompt.previewTitle')}
            </AppText>
            <AppText variant="caption" weight="bold" color="textSecondary" isNumeric>
              {time}
            </AppText>
          </View>
          <AppText variant="note" color="textSecondary" language="en">
            {SAMPLE_SENTENCE}
          </AppText>
        </View>
      </View>
    </View>
  );
}
