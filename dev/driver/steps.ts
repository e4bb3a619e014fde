import {
  findText,
  listChapters,
  listLessons,
  loadChapter,
} from '../../libs/content';
import type { Locale } from '../../libs/localization';
import type { PreviewDriver } from './preview-driver';

export type Steps = (app: PreviewDriver, locale: Locale) => Promise<unknown>;

export const openTab =
  (
    tab: 'duas' | 'qibla' | 'calendar' | 'more',
    listLabels: (locale: Locale) => string[] = () => [],
  ): Steps =>
  async (app, locale) => {
    await app.openTab(locale.t(`tabs.${tab}`));
    await app.pressControls(...listLabels(locale));
  };

export const pressControls =
  (listLabels: (locale: Locale) => string[]): Steps =>
  (app, locale) =>
    app.pressControls(...listLabels(locale));
export const scrollBy =
  (pixels: number): Steps =>
  async app => {
    await app.page.waitForTimeout(400);
    await app.scrollBy(pixels);
  };
export const typeText =
  (text: string): Steps =>
  app =>
    app.page.locator('input:visible').last().fill(text);

export const runInOrder =
  (...steps: Steps[]): Steps =>
  async (app, locale) => {
    for (const step of steps) {
      await step(app, locale);
    }
  };

export const openText =
  (textId: string): Steps =>
  async (app, locale) => {
    const title = findText(textId, locale.language)?.title ?? textId;
    await runInOrder(openTab('duas'), typeText(title))(app, locale);
    await app.page.waitForTimeout(300);
    await app.pressControls(`${title}, `);
  };

export const openChapter: Steps = async (app, locale) => {
  await openTab('more', ({ t, language }) => [
    t('history.title'),
    listChapters(language)[0].title,
  ])(app, locale);
};

export const openQuiz: Steps = async (app, locale) => {
  await openChapter(app, locale);
  await app.scrollToControl(locale.t('history.takeQuiz'));
  await app.pressControls(locale.t('history.takeQuiz'));
};

export const answerQuestions =
  (count: number): Steps =>
  async (app, { t, language }) => {
    for (const [index, { options }] of loadChapter('prophet-1', language)
      .questions.slice(0, count)
      .entries()) {
      await app.pressControls(
        ...(index > 0 ? [t('quiz.nextQuestion')] : []),
        options[0],
      );
    }
  };

export const openLesson = (lessonId: string): Steps =>
  openTab('more', ({ t, language }) => [
    t('courses.title'),
    `${listLessons(language).find(({ id }) => id === lessonId)?.title}, `,
  ]);

export const openSettings = (
  listLabels: (locale: Locale) => string[] = () => [],
): Steps =>
  openTab('more', locale => [
    locale.t('settings.title'),
    ...listLabels(locale),
  ]);

export const tapMaghribAlert: Steps = app =>
  app.page.evaluate(() =>
    window.previewServices.notifier.tapNotification({
      id: 'maghrib',
      target: { kind: 'adhan', prayer: 'maghrib', date: '2027-01-14' },
    }),
  );
