import { getEventStrings } from '../../libs/content';
import type { PreviewOptions } from './preview-driver';
import {
  answerQuestions,
  openChapter,
  openLesson,
  openQuiz,
  openSettings,
  openTab,
  openText,
  pressControls,
  runInOrder,
  scrollBy,
  tapMaghribAlert,
  typeText,
  type Steps,
} from './steps';

export interface Scenario {
  options?: PreviewOptions;
  /** Leads from the app's first screen to the state. */
  run?: Steps;
}

const FIRST_RUN: PreviewOptions = {
  city: undefined,
  notifications: 'undetermined',
};
const NO_ACTIVITY: PreviewOptions = { activity: undefined };

/** Every screen and state, for the screenshots and the accessibility test. */
export const SCENARIOS: Record<string, Scenario> = {
  'first-run-language': { options: FIRST_RUN },
  'first-run-location': {
    options: FIRST_RUN,
    run: pressControls(({ t }) => [t('common.continue')]),
  },
  'first-run-denied': {
    options: { ...FIRST_RUN, location: 'blocked' },
    run: pressControls(({ t }) => [
      t('common.continue'),
      t('location.useDevice'),
    ]),
  },
  'first-run-method': {
    options: FIRST_RUN,
    run: pressControls(({ t }) => [
      t('common.continue'),
      t('location.useDevice'),
    ]),
  },
  'first-run-alerts': {
    options: { ...FIRST_RUN, place: 'london' },
    run: pressControls(({ t }) => [
      t('common.continue'),
      t('location.useDevice'),
    ]),
  },
  home: {},
  'home-cards': { options: { notifications: 'denied' }, run: scrollBy(3000) },
  'home-night': {
    options: { now: '2027-01-14T17:30:00Z', settings: { hourCycle: 12 } },
  },
  'home-ramadan': { options: { now: '2027-02-08T14:40:00Z' } },
  'home-month-start': {
    options: { now: '2027-02-07T15:40:00Z' },
    run: scrollBy(520),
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
    run: pressControls(({ t }) => [`${t('times.fajr')}, `]),
  },
  location: {
    run: pressControls(({ t }) => [
      t('home.changeLocation', { place: '' }).trim(),
    ]),
  },
  'location-search': {
    run: runInOrder(
      openSettings(({ t }) => [t('location.title')]),
      typeText('hyder'),
    ),
  },
  'location-no-results': {
    run: runInOrder(
      openSettings(({ t }) => [t('location.title')]),
      typeText('qqqq'),
    ),
  },
  'coordinates-errors': {
    run: openSettings(({ t }) => [
      t('location.title'),
      t('location.enterCoordinates'),
      t('common.save'),
    ]),
  },
  timetable: { run: pressControls(({ t }) => [t('timetable.title')]) },
  alerts: {
    options: { isExactAlarmMissing: true, isBatteryOptimized: true },
    run: pressControls(({ t }) => [t('alerts.title')]),
  },
  'alerts-denied': {
    options: { notifications: 'denied' },
    run: pressControls(({ t }) => [t('alerts.title')]),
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
  'library-list': { run: runInOrder(openTab('duas'), scrollBy(560)) },
  'library-sahifa': {
    run: openTab('duas', ({ t }) => [t('library.categories.sahifa')]),
  },
  'library-phrase': {
    run: runInOrder(openTab('duas'), typeText('يا سريع الرضا')),
  },
  'library-no-results': { run: runInOrder(openTab('duas'), typeText('qqqq')) },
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
      pressControls(({ t }) => [t('reader.display')]),
    ),
  },
  'reader-index': {
    run: runInOrder(
      openText('dua-kumayl'),
      pressControls(({ t }) => [t('reader.jump')]),
    ),
  },
  'reader-numbered-index': {
    run: runInOrder(
      openText('dua-jawshan-kabir'),
      pressControls(({ t }) => [t('reader.jump')]),
    ),
  },
  'reader-below': {
    options: { settings: { translationMode: 'below' } },
    run: runInOrder(openText('ramadan-day-01'), scrollBy(20_000)),
  },
  'reader-counter': {
    run: runInOrder(
      openText('ziyarat-ashura'),
      (app, { t }) => app.scrollToControl(t('reader.repeat')),
      pressControls(({ t }) => [t('reader.repeat')]),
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
      scrollBy(200),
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
    run: runInOrder(openLesson('two-rakah-prayer'), scrollBy(700)),
  },
  history: { run: openTab('more', ({ t }) => [t('history.title')]) },
  chapter: { run: openChapter },
  'chapter-timeline': {
    run: runInOrder(openChapter, scrollBy(20_000), scrollBy(20_000)),
  },
  quiz: { run: runInOrder(openQuiz, answerQuestions(1)) },
  'quiz-result': {
    run: runInOrder(
      openQuiz,
      answerQuestions(5),
      pressControls(({ t }) => [t('quiz.seeResult')]),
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
