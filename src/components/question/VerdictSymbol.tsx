import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import type { Verdict } from '@/domain/quiz';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

interface VerdictSymbolProps {
  verdict: Verdict;
  size: number;
  color: ColorToken;
}

/** A circle, a cross or an hourglass. A check mark often means "wrong" in Japanese marking. */
export function VerdictSymbol({ verdict, size, color }: VerdictSymbolProps): ReactElement {
  const { colors } = useTheme();
  if (verdict === 'timeout') return <Icon name="hourglass" size={size} color={color} />;

  const strokeProps = { stroke: colors[color], strokeWidth: 2.6, fill: 'none' };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16">
      {verdict === 'correct' ? (
        <Circle cx={8} cy={8} r={5.6} {...strokeProps} />
      ) : (
        <Path d="M3 3l10 10M13 3L3 13" strokeLinecap="round" {...strokeProps} />
      )}
    </Svg>
  );
}
