import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { ChapterDetail, Question } from '@/api/generated';
import { ChapterHero } from '@/components/chapter/ChapterHero';
import { SectionCard } from '@/components/chapter/SectionCard';
import { LinkCard } from '@/components/study/LinkCard';
import { HeroScrollView } from '@/components/ui/HeroScrollView';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { useTranslation } from '@/lib/i18n';

interface ChapterContentProps {
  chapter: ChapterDetail;
  questions: Question[];
  /** Rendered above the sections. */
  children?: ReactNode;
}

export function ChapterContent({
  chapter,
  questions,
  children,
}: ChapterContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startQuiz = useStartQuiz();
  return (
    <HeroScrollView hero={<ChapterHero chapter={chapter} />}>
      {children}
      {chapter.sections.map((section) => {
        const sectionQuestions = questions.filter(({ sectionId }) => sectionId === section.id);
        return (
          sectionQuestions.length > 0 && (
            <SectionCard
              key={section.id}
              chapterOrder={chapter.order}
              section={section}
              onPress={() => startQuiz(sectionQuestions, { type: 'chapter', mode: 'order' })}
            />
          )
        );
      })}
      {questions.length > 0 ? (
        <LinkCard
          variant="warning"
          leading={<IconTile icon="extension-puzzle" tone="accent" />}
          title={t('chapter.builder.title')}
          subtitle={t('chapter.builder.subtitle')}
          onPress={() => navigation.navigate('SentenceBuilder', { chapterId: chapter.id })}
        />
      ) : (
        <Notice tone="primary" title={t('chapter.empty')} />
      )}
    </HeroScrollView>
  );
}
