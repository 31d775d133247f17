import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Section } from '@/api/generated';
import { AnswerBubble } from '@/components/question/AnswerBubble';
import { CorrectCount, describeCorrectCount } from '@/components/study/CorrectCount';
import { useTextSpace } from '@/components/study/useTextSpace';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { countVerdicts } from '@/domain/chapterRun';
import { getLocalizedTitle } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface SectionCardProps {
  chapterOrder: number;
  section: Section;
  onPress: () => void;
}

export function SectionCard({ chapterOrder, section, onPress }: SectionCardProps): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const isNarrow = useTextSpace() !== 'regular';
  const sectionNumber = `${chapterOrder}-${section.order}`;
  const title = getLocalizedTitle(section, locale);
  const counts = countVerdicts(section.questions);
  return (
    <Card
      aria-label={`${sectionNumber} ${title}, ${describeCorrectCount(counts, t)}`}
      onPress={onPress}
      style={tw`gap-2.5 py-3.5`}
    >
      <View style={tw`flex-row items-baseline gap-2`}>
        <AppText variant="label" weight="heavy" color="primaryText" isNumeric>
          {sectionNumber}
        </AppText>
        <View style={tw.style('flex-1', { 'flex-row items-baseline gap-2': !isNarrow })}>
          <AppText variant="headline" style={!isNarrow && tw`flex-1`}>
            {title}
          </AppText>
          <CorrectCount counts={counts} />
        </View>
      </View>
      <View style={tw`-mx-1 flex-row flex-wrap gap-y-2`}>
        {section.questions.map(({ id, verdict }, index) => (
          <View key={id} style={tw.style('w-[9.99%] items-center', { 'scale-90': isNarrow })}>
            <AnswerBubble verdict={verdict} number={index + 1} />
          </View>
        ))}
      </View>
    </Card>
  );
}
