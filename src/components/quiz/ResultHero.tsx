import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascots/Mascot';
import { Confetti } from '@/components/quiz/Confetti';
import { AppText } from '@/components/ui/AppText';
import { HeroHeader } from '@/components/ui/HeroHeader';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { getScoreLevel, type Score } from '@/domain/score';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface ResultHeroProps {
  title?: string;
  score: Score;
}

export function ResultHero({ title, score }: ResultHeroProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const level = getScoreLevel(score);
  const isCelebrated = level === 'perfect' || level === 'high';
  const headline = t(`quiz.result.headlines.${level}`);
  useAnnouncement(`${headline} ${t('common.score')} ${score.percent}%`);

  return (
    <HeroHeader style={tw`rounded-b-none pb-10`}>
      <View style={tw`items-center gap-2 pt-2`}>
        <AppText variant="label" color="onHeroSecondary" style={tw`text-center`}>
          {title}
        </AppText>
        <View style={tw`items-center self-stretch`}>
          {isCelebrated && <Confetti />}
          <ScoreRing percent={score.percent} size={isCompact ? 'medium' : 'large'} />
        </View>
        <View style={tw`flex-row items-end self-stretch px-1 ${isCompact ? '-mt-3' : '-mt-1'}`}>
          <Mascot
            height={66}
            color="mint"
            face={isCelebrated ? 'open' : 'smile'}
            rotation={-8}
            style={tw`-mb-4 w-15`}
          />
          <AppText
            role="heading"
            variant="title1"
            color="onHero"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
            style={tw`flex-1 pb-5 text-center text-[26px]`}
          >
            {headline}
          </AppText>
          <Mascot
            height={82}
            color="gold"
            face={isCelebrated ? 'joy' : 'open'}
            rotation={8}
            style={tw`-mb-3 w-15`}
          />
        </View>
      </View>
    </HeroHeader>
  );
}
