import type { ReactElement } from 'react';

import { AnswerBubble } from '@/components/question/AnswerBubble';
import { AppText } from '@/components/ui/AppText';
import { RaisedPressable } from '@/components/ui/RaisedPressable';
import { useTheme } from '@/lib/theme';
import { RADII } from '@/lib/themeTokens';

interface ChoiceButtonProps {
  number: number;
  choice: string;
  isLocked: boolean;
  isCompact: boolean;
  onPress: () => void;
}

export function ChoiceButton({
  number,
  choice,
  isLocked,
  isCompact,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <RaisedPressable
      aria-label={choice}
      accessibilityLanguage="en"
      disabled={isLocked}
      onPress={onPress}
      edgeColor="border"
      borderRadius={RADII.card}
      faceStyle={[
        tw`flex-row items-center gap-4 border-2 border-border bg-surface px-4.5 py-1.5`,
        isCompact ? tw`min-h-13` : tw`min-h-17`,
      ]}
    >
      <AnswerBubble number={number} size={isCompact ? 'small' : 'medium'} />
      <AppText
        variant={isCompact ? 'headline' : 'title2'}
        weight="bold"
        language="en"
        style={tw`flex-1`}
      >
        {choice}
      </AppText>
    </RaisedPressable>
  );
}
