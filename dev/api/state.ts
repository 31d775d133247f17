import type {
  Attempt,
  DeviceRegistration,
  ProblemReport,
  Question,
  ReviewItem,
  Session,
} from '@/api/generated';
import { grantsAccess } from '@/domain/entitlement';
import { getChoiceVerdict, type Verdict } from '@/domain/quiz';

import {
  createChapters,
  createDailyQuestions,
  EMPTY_PROGRESS,
  FREE_ENTITLEMENT,
  INITIAL_SETTINGS,
  TODAY,
} from './fixtures';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(`The request failed with status ${status} and code ${code}.`);
  }
}

/** One account's data. Tests arrange and assert on the fields directly. */
export class ApiState {
  session: Session = {
    token: 'session-token',
    user: { id: 'account-1', email: 'learner@example.com', createdAt: '2027-01-19T00:00:00Z' },
  };
  chapters = createChapters();
  /** Newest first. The first is today's. */
  dailyQuestions = createDailyQuestions();
  entitlement = FREE_ENTITLEMENT;
  settings = INITIAL_SETTINGS;
  progress = EMPTY_PROGRESS;
  resumeIndex = 0;
  mixedDrill = this.getChapterQuestions('chapter-1').slice(0, 20);
  lowAccuracyDrill = this.getChapterQuestions('chapter-1').slice(0, 10);
  attempts: Attempt[] = [];
  reviewItems: ReviewItem[] = [];
  reports: (ProblemReport & { questionId: string })[] = [];
  deviceRegistration: DeviceRegistration | null = null;

  getChapterQuestions(chapterId: string): Question[] {
    const chapter = this.chapters.find(({ id }) => id === chapterId);
    return chapter?.sections.flatMap((section) => section.questions) ?? [];
  }

  getQuestion(questionId: string): Question {
    const question = this.chapters
      .flatMap(({ id }) => this.getChapterQuestions(id))
      .concat(this.dailyQuestions)
      .find(({ id }) => id === questionId);
    if (!question) {
      throw new HttpError(404, 'not_found');
    }
    return question;
  }

  /** `contentId` is a chapter's or a daily question's id, or null for a paid feature. */
  isLocked(contentId: string | null): boolean {
    const freeIds = [this.chapters[0]?.id, this.dailyQuestions[0]?.id];
    return !grantsAccess(this.entitlement) && !freeIds.some((id) => id === contentId);
  }

  getLatestAttempt(questionId: string): Attempt | undefined {
    return this.attempts.findLast((attempt) => attempt.questionId === questionId);
  }

  getVerdict({ id, correctIndex }: Question): Verdict | null {
    const attempt = this.getLatestAttempt(id);
    return attempt ? getChoiceVerdict(attempt.chosenIndex, correctIndex) : null;
  }

  addReviewItem(questionId: string, overrides: Partial<ReviewItem> = {}): void {
    this.removeReviewItem(questionId);
    this.reviewItems.push({
      questionId,
      question: this.getQuestion(questionId),
      reason: 'wrong',
      addedAt: `${TODAY}T00:00:00Z`,
      lastCorrectAt: null,
      dueDate: TODAY,
      dueInDays: 0,
      ...overrides,
    });
  }

  removeReviewItem(questionId: string): void {
    this.reviewItems = this.reviewItems.filter((item) => item.questionId !== questionId);
  }
}
