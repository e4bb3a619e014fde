import {
  findText,
  getEventStrings,
  listChapters,
  listLessons,
  loadChapter,
} from '../../libs/content';
import type { Locale } from '../../libs/localization';
import type { PreviewDriver, PreviewOptions } from './preview-driver';

export interface Scenario {
  options?: PreviewOptions;
  /** Leads from the app's first screen to the state. */
  run?(app: PreviewDriver, locale: Locale): Promise<unknown>;
}

type Steps = NonNullable<Scenario['run']>;

const FIRST_RUN: PreviewOptions = {
  city: undefined,
  notifications: 'undetermined',
};
const NO_ACTIVITY: PreviewOptions = { activity: undefined };

const openTab =
  (
    tab: 'duas' | 'qibla' | 'calendar' | 'more',
    listLabels: (locale: Locale) => string[] = () => [],
  ): Steps =>
  async (app, locale) => {
    await app.openTab(locale.t(`tabs.${tab}`));
    await app.pressControls(...listLabels(locale));
  };

const press =
  (listLabels: (locale: Locale) => string[]): Steps =>
  (app, locale) =>
    app.pressControls(...listLabels(locale));
const scroll =
  (pixels: number): Steps =>
  async app => {
    await app.page.waitForTimeout(400);
    await app.scrollBy(pixels);
  };
const type =
  (text: string): Steps =>
  app =>
    app.page.locator('input:visible').last().fill(text);

const runInOrder =
  (...steps: Steps[]): Steps =>
  async (app, locale) => {
    for (const step of steps) {
      await step(app, locale);
    }
  };

const openText =
  (textId: string): Steps =>
  async (app, locale) => {
    const title = findText(textId, locale.language)?.title ?? textId;
    await runInOrder(openTab('duas'), type(title))(app, locale);
    await app.page.waitForTimeout(300);
    await app.pressControls(`${title}, `);
  };

const openChapter: Steps = async (app, locale) => {
  await openTab('more', ({ t, language }) => [
    t('history.title'),
    listChapters(language)[0].title,
  ])(app, locale);
};

const openQuiz: Steps = async (app, locale) => {
  await openChapter(app, locale);
  await app.scrollToControl(locale.t('history.takeQuiz'));
  await app.pressControls(locale.t('history.takeQuiz'));
};

const answerQuestions =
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

const openLesson = (lessonId: string): Steps =>
  openTab('more', ({ t, language }) => [
    t('courses.title'),
    `${listLessons(language).find(({ id }) => id === lessonId)?.title}, `,
  ]);

const openSettings = (
  listLabels: (locale: Locale) => string[] = () => [],
): Steps =>
  openTab('more', locale => [
    locale.t('settings.title'),
    ...listLabels(locale),
  ]);

const tapMaghribAlert: Steps = app =>
  app.page.evaluate(() =>
    window.previewServices.notifier.tapNotification({
      id: 'maghrib',
      target: { kind: 'adhan', prayer: 'maghrib', date: '2027-01-14' },
    }),
  );

/** Every screen and state, for the screenshots and the accessibility test. */
export const SCENARIOS: Record<string, Scenario> = {
  'first-run-language': { options: FIRST_RUN },
  'first-run-location': {
    options: FIRST_RUN,
    run: press(({ t }) => [t('common.continue')]),
  },
  'first-run-denied': {
    options: { ...FIRST_RUN, location: 'blocked' },
    run: press(({ t }) => [t('common.continue'), t('location.useDevice')]),
  },
  'first-run-method': {
    options: FIRST_RUN,
    run: press(({ t }) => [t('common.continue'), t('location.useDevice')]),
  },
  'first-run-alerts': {
    options: { ...FIRST_RUN, place: 'london' },
    run: press(({ t }) => [t('common.continue'), t('location.useDevice')]),
  },
  home: {},
  'home-cards': { options: { notifications: 'denied' }, run: scroll(3000) },
  'home-night': {
    options: { now: '2027-01-14T17:30:00Z', settings: { hourCycle: 12 } },
  },
  'home-ramadan': { options: { now: '2027-02-08T14:40:00Z' } },
  'home-month-start': {
    options: { now: '2027-02-07T15:40:00Z' },
    run: scroll(520),
  },
  'home-late-isha': {
    options: { city: 'london', now: '2027-06-21T21:15:00Z' },
  },
  'home-polar': {
    options: { city: 'tromso', place: 'tromso', now: '2026-12-21T03:00:00Z' },
  },
  'home-method-prompt': {
    options: { settings: { methodPromptCountryCodes: [] } },
  },
  'prayer-sheet': {
    options: { city: 'london', now: '2027-06-21T12:45:00Z' },
    run: press(({ t }) => [`${t('times.fajr')}, `]),
  },
  location: {
    run: press(({ t }) => [t('home.changeLocation', { place: '' }).trim()]),
  },
  'location-search': {
    run: runInOrder(
      openSettings(({ t }) => [t('location.title')]),
      type('hyder'),
    ),
  },
  'location-no-results': {
    run: runInOrder(
      openSettings(({ t }) => [t('location.title')]),
      type('qqqq'),
    ),
  },
  'coordinates-errors': {
    run: openSettings(({ t }) => [
      t('location.title'),
      t('location.enterCoordinates'),
      t('common.save'),
    ]),
  },
  timetable: { run: press(({ t }) => [t('timetable.title')]) },
  alerts: {
    options: { isExactAlarmMissing: true, isBatteryOptimized: true },
    run: press(({ t }) => [t('alerts.title')]),
  },
  'alerts-denied': {
    options: { notifications: 'denied' },
    run: press(({ t }) => [t('alerts.title')]),
  },
  voices: { run: openSettings(({ t }) => [t('voices.title')]) },
  'voices-empty': {
    options: { hasVoices: false },
    run: openSettings(({ t }) => [t('voices.title')]),
  },
  adhan: { options: { now: '2027-01-14T14:37:00Z' } },
  'adhan-countdown': {
    options: { now: '2027-01-14T14:28:00Z' },
    run: tapMaghribAlert,
  },
  'adhan-no-recording': {
    options: { now: '2027-01-14T14:37:00Z', hasVoices: false },
  },
  'adhan-failed': {
    options: { now: '2027-01-14T14:37:00Z', isAudioBroken: true },
  },
  library: { run: openTab('duas') },
  'library-list': { run: runInOrder(openTab('duas'), scroll(560)) },
  'library-sahifa': {
    run: openTab('duas', ({ t }) => [t('library.categories.sahifa')]),
  },
  'library-phrase': { run: runInOrder(openTab('duas'), type('يا سريع الرضا')) },
  'library-no-results': { run: runInOrder(openTab('duas'), type('qqqq')) },
  'library-no-bookmarks': {
    options: NO_ACTIVITY,
    run: openTab('duas', ({ t }) => [t('library.bookmarked')]),
  },
  'library-series': {
    run: openTab('duas', ({ t }) => [
      t('library.categories.sahifa'),
      t('library.series.weekdayDuas'),
    ]),
  },
  reader: { run: openText('dua-kumayl') },
  'reader-display': {
    options: { settings: { showsTransliteration: true } },
    run: runInOrder(
      openText('dua-nudba'),
      press(({ t }) => [t('reader.display')]),
    ),
  },
  'reader-index': {
    run: runInOrder(
      openText('dua-kumayl'),
      press(({ t }) => [t('reader.jump')]),
    ),
  },
  'reader-numbered-index': {
    run: runInOrder(
      openText('dua-jawshan-kabir'),
      press(({ t }) => [t('reader.jump')]),
    ),
  },
  'reader-below': {
    options: { settings: { translationMode: 'below' } },
    run: runInOrder(openText('ramadan-day-01'), scroll(20_000)),
  },
  'reader-counter': {
    run: runInOrder(
      openText('ziyarat-ashura'),
      (app, { t }) => app.scrollToControl(t('reader.repeat')),
      press(({ t }) => [t('reader.repeat')]),
    ),
  },
  qibla: { options: { city: 'london', heading: 117 }, run: openTab('qibla') },
  'qibla-turn': { options: { heading: 240 }, run: openTab('qibla') },
  'qibla-calibration': { options: { accuracy: 'low' }, run: openTab('qibla') },
  'qibla-no-compass': {
    options: { hasCompass: false },
    run: runInOrder(openTab('qibla'), (app, { t }) =>
      app.findText(t('qibla.noCompass')).waitFor(),
    ),
  },
  'qibla-at-kaaba': { options: { city: 'kaaba' }, run: openTab('qibla') },
  calendar: { run: openTab('calendar') },
  'calendar-ramadan': {
    run: runInOrder(
      openTab('calendar', ({ t }) => [t('common.nextMonth')]),
      scroll(200),
    ),
  },
  'calendar-day': {
    run: openTab('calendar', ({ language }) => [
      getEventStrings('mahdi-birth', language).title,
    ]),
  },
  'reminder-editor': {
    run: openTab('calendar', ({ t, language }) => [
      t('calendar.remindMeOf', {
        title: getEventStrings('mahdi-birth', language).title,
      }),
    ]),
  },
  reminders: { run: openTab('more', ({ t }) => [t('reminders.title')]) },
  'reminders-empty': {
    options: NO_ACTIVITY,
    run: openTab('more', ({ t }) => [t('reminders.title')]),
  },
  more: { run: openTab('more') },
  courses: { run: openTab('more', ({ t }) => [t('courses.title')]) },
  lesson: { run: openLesson('wudu') },
  'lesson-steps': {
    run: runInOrder(openLesson('two-rakah-prayer'), scroll(700)),
  },
  history: { run: openTab('more', ({ t }) => [t('history.title')]) },
  chapter: { run: openChapter },
  'chapter-timeline': {
    run: runInOrder(openChapter, scroll(20_000), scroll(20_000)),
  },
  quiz: { run: runInOrder(openQuiz, answerQuestions(1)) },
  'quiz-result': {
    run: runInOrder(
      openQuiz,
      answerQuestions(5),
      press(({ t }) => [t('quiz.seeResult')]),
    ),
  },
  tasbih: { run: openTab('more', ({ t }) => [t('tasbih.title')]) },
  missed: {
    run: openTab('more', ({ t }) => [
      t('missed.title'),
      t('missed.record', { name: t('times.fajr') }),
    ]),
  },
  'missed-entry': {
    options: NO_ACTIVITY,
    run: openTab('more', ({ t }) => [t('missed.title'), t('missed.add')]),
  },
  settings: { run: openSettings() },
  'settings-delete': {
    run: openSettings(({ t }) => [t('settings.deleteAll')]),
  },
  method: { run: openSettings(({ t }) => [t('method.title')]) },
  about: { run: openTab('more', ({ t }) => [t('about.title')]) },
  licences: {
    run: openTab('more', ({ t }) => [t('about.title'), t('about.licences')]),
  },
  'storage-error': { options: { city: undefined, isDatabaseUnreadable: true } },
};
