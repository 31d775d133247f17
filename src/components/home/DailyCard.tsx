import type { ReactElement } from 'react';

import type { DailyQuestion } from '@/api/generated';
import { DailyHero } from '@/components/home/DailyHero';
import { SolvedDailyCard } from '@/components/home/SolvedDailyCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n';

export function DailyCard({ daily }: { daily: DailyQuestion | null }): ReactElement {
  const { t } = useTranslation();
  if (daily?.verdict) return <SolvedDailyCard daily={daily} verdict={daily.verdict} />;
  if (daily) return <DailyHero daily={daily} />;
  return (
    <ListGroup>
      <ListRow
        icon="sunny"
        tone="warning"
        title={t('home.daily.missingTitle')}
        subtitle={t('home.daily.missingMessage')}
      />
    </ListGroup>
  );
}
