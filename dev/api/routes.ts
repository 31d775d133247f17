import type * as Api from '@/api/generated';

import type { FakeReceipt } from '../fakes/billing';
import { ACTIVE_ENTITLEMENT, EMAIL_CODE, TODAY, type ChapterFixture } from './fixtures';
import { HttpError, type ApiState } from './state';

const TRIAL_DURATION_MS = 3 * 24 * 60 * 60 * 1000;

type Handler<Data extends { url: string }, Response> = (state: ApiState, request: Data) => Response;

/** Binds a handler to the method and generated URL, request and response types of one route. */
type Route<Method extends string, Data extends { url: string }, Response> = Record<
  `${Method} ${Data['url']}`,
  Handler<Data, Response>
>;

type Routes = Route<'POST', Api.RequestEmailCodeData, Api.RequestEmailCodeResponse> &
  Route<'POST', Api.VerifyEmailCodeData, Api.VerifyEmailCodeResponse> &
  Route<'POST', Api.SignInWithProviderData, Api.SignInWithProviderResponse> &
  Route<'POST', Api.SignOutData, Api.SignOutResponse> &
  Route<'DELETE', Api.DeleteAccountData, Api.DeleteAccountResponse> &
  Route<'GET', Api.GetSettingsData, Api.GetSettingsResponse> &
  Route<'PUT', Api.UpdateSettingsData, Api.UpdateSettingsResponse> &
  Route<'PUT', Api.RegisterDeviceTokenData, Api.RegisterDeviceTokenResponse> &
  Route<'GET', Api.GetEntitlementData, Api.GetEntitlementResponse> &
  Route<'POST', Api.SubmitReceiptData, Api.SubmitReceiptResponse> &
  Route<'GET', Api.ListChaptersData, Api.ListChaptersResponse> &
  Route<'GET', Api.GetChapterData, Api.GetChapterResponse> &
  Route<'GET', Api.ListChapterQuestionsData, Api.ListChapterQuestionsResponse> &
  Route<'GET', Api.GetQuestionData, Api.GetQuestionResponse> &
  Route<'POST', Api.ReportProblemData, Api.ReportProblemResponse> &
  Route<'GET', Api.GetDailyQuestionData, Api.GetDailyQuestionResponse> &
  Route<'GET', Api.ListPracticeEntriesData, Api.ListPracticeEntriesResponse> &
  Route<'POST', Api.UploadAttemptsData, Api.UploadAttemptsResponse> &
  Route<'GET', Api.ListReviewItemsData, Api.ListReviewItemsResponse> &
  Route<'GET', Api.GetReviewSummaryData, Api.GetReviewSummaryResponse> &
  Route<'PUT', Api.AddReviewItemData, Api.AddReviewItemResponse> &
  Route<'DELETE', Api.RemoveReviewItemData, Api.RemoveReviewItemResponse> &
  Route<'GET', Api.GetProgressData, Api.GetProgressResponse> &
  Route<'GET', Api.GetMixedDrillData, Api.GetMixedDrillResponse> &
  Route<'GET', Api.GetLowAccuracyDrillData, Api.GetLowAccuracyDrillResponse>;

export type RouteName = keyof Routes;

function checkAccess(state: ApiState, contentId: string | null): void {
  if (state.isLocked(contentId)) {
    throw new HttpError(403, 'subscription_required');
  }
}

function checkEmailCode(code: string): void {
  if (code !== EMAIL_CODE) {
    throw new HttpError(400, 'invalid_code');
  }
}

function summarizeChapter(state: ApiState, chapter: ChapterFixture): Api.Chapter {
  const { id, order, title, titleEn } = chapter;
  const verdicts = state.getChapterQuestions(id).map((question) => state.getVerdict(question));
  return {
    id,
    order,
    title,
    titleEn,
    isFree: order === 1,
    isLocked: state.isLocked(id),
    isMastered: verdicts.every((verdict) => verdict === 'correct'),
    questionCount: verdicts.length,
    answeredCount: verdicts.filter(Boolean).length,
    correctCount: verdicts.filter((verdict) => verdict === 'correct').length,
  };
}

function storeAttempt(state: ApiState, attempt: Api.Attempt): Api.AttemptResult {
  if (state.attempts.some(({ id }) => id === attempt.id)) {
    return { id: attempt.id, status: 'duplicate' };
  }
  state.attempts.push(attempt);
  if (attempt.chosenIndex !== state.getQuestion(attempt.questionId).correctIndex) {
    state.addReviewItem(attempt.questionId);
  }
  return { id: attempt.id, status: 'stored' };
}

export const routes: Routes = {
  'POST /auth/email/request': () => ({ resendAfterSeconds: 60 }),
  'POST /auth/email/verify': (state, { body }) => {
    checkEmailCode(body.code);
    return state.session;
  },
  'POST /auth/oauth': (state, { body }) => {
    checkEmailCode(body.emailCode ?? EMAIL_CODE);
    return state.session;
  },
  'POST /auth/logout': (state) => {
    state.deviceRegistration = null;
  },
  'DELETE /account': (state) => {
    Object.assign(state, { attempts: [], reviewItems: [], deviceRegistration: null });
  },
  'GET /settings': (state) => state.settings,
  'PUT /settings': (state, { body }) => (state.settings = Object.assign({}, state.settings, body)),
  'PUT /device-token': (state, { body }) => {
    state.deviceRegistration = body;
  },
  'GET /entitlement': (state) => state.entitlement,
  'POST /entitlement/receipt': (state, { body }) => {
    const { withTrial, startedAt } = JSON.parse(body.receipt) as FakeReceipt;
    const trialEnd = new Date(Date.parse(startedAt) + TRIAL_DURATION_MS).toISOString();
    state.entitlement = withTrial
      ? { ...ACTIVE_ENTITLEMENT, state: 'trial', expiresAt: trialEnd }
      : ACTIVE_ENTITLEMENT;
    return state.entitlement;
  },
  'GET /chapters': (state) => state.chapters.map((chapter) => summarizeChapter(state, chapter)),
  'GET /chapters/{id}': (state, { path }) => {
    const chapter = state.chapters.find(({ id }) => id === path.id);
    if (!chapter) {
      throw new HttpError(404, 'not_found');
    }
    checkAccess(state, chapter.id);
    const sections = chapter.sections.map((section) => ({
      ...section,
      questions: section.questions.map((question) => ({
        id: question.id,
        verdict: state.getVerdict(question),
      })),
    }));
    return { ...summarizeChapter(state, chapter), sections, resumeIndex: state.resumeIndex };
  },
  'GET /chapters/{id}/questions': (state, { path }) => {
    checkAccess(state, path.id);
    return state.getChapterQuestions(path.id);
  },
  'GET /questions/{id}': (state, { path }) => {
    const question = state.getQuestion(path.id);
    checkAccess(state, question.chapterId ?? question.id);
    return question;
  },
  'POST /questions/{id}/reports': (state, { path, body }) => {
    state.reports.push({ questionId: path.id, ...body });
  },
  'GET /daily/today': (state) => {
    const [question] = state.dailyQuestions;
    return question
      ? {
          date: question.publishDate ?? TODAY,
          question,
          verdict: state.getVerdict(question),
          chosenIndex: state.getLatestAttempt(question.id)?.chosenIndex ?? null,
        }
      : null;
  },
  'GET /daily/practice': (state) =>
    state.dailyQuestions.map((question, index) => ({
      id: question.id,
      date: question.publishDate ?? TODAY,
      source: question.source,
      sentence: question.sentence,
      verdict: state.getVerdict(question),
      isToday: index === 0,
      isLocked: state.isLocked(question.id),
    })),
  'POST /attempts': (state, { body }) =>
    body.attempts.map((attempt) => storeAttempt(state, attempt)),
  'GET /review': (state) => {
    checkAccess(state, null);
    return state.reviewItems;
  },
  'GET /review/summary': (state) =>
    state.reviewItems.map(({ questionId, reason }) => ({ questionId, reason })),
  'PUT /review/{questionId}': (state, { path, body }) => state.addReviewItem(path.questionId, body),
  'DELETE /review/{questionId}': (state, { path }) => state.removeReviewItem(path.questionId),
  'GET /progress': (state) => state.progress,
  'GET /drills/mixed': (state) => state.mixedDrill,
  'GET /drills/low-accuracy': (state) => state.lowAccuracyDrill,
};
