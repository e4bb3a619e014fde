import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadText } from '../../../libs/content';
import {
  flushUpdates,
  pressControls,
  renderApp,
} from '../../../test/render-app';
import { buildReaderItems } from './reader-items';

const [BASMALA] = loadText('dua-kumayl', 'en').segments;

async function openKumayl(options) {
  const services = await renderApp(options);
  await pressControls('Dua Kumayl, Tonight');
  return services;
}

test('on Thursday, Kumayl is one tap from Home', async () => {
  await openKumayl();
  expect(screen.getByText(BASMALA.arabic)).toBeOnTheScreen();
});

test('"Arabic only" hides the translation', async () => {
  await openKumayl();
  await pressControls('Text and translation', 'Arabic only', 'Close');
  expect(screen.queryByText(BASMALA.translation)).toBeNull();
});

test('the transliteration can be turned on', async () => {
  await openKumayl();
  await pressControls('Text and translation', 'Transliteration', 'Close');
  expect(screen.getByText('Bismi llāhi r-raḥmāni r-raḥīm')).toBeOnTheScreen();
});

test.each([
  ['interleaved', BASMALA.translation, 'en'],
  ['hidden', BASMALA.arabic, 'ar'],
])(
  'in %s mode a segment is one element with its language',
  async (translationMode, expectedLabel, expectedLanguage) => {
    await openKumayl({ settings: { translationMode } });
    expect(screen.getByLabelText(expectedLabel)).toHaveProp(
      'accessibilityLanguage',
      expectedLanguage,
    );
  },
);

test('a long press shares the segment', async () => {
  const { phone } = await openKumayl();
  fireEvent(screen.getByLabelText(BASMALA.translation), 'longPress');
  expect(phone.getState().sharedTexts).toEqual([
    `${BASMALA.arabic}\n\n${BASMALA.translation}\n\nDua Kumayl`,
  ]);
});

test('the screen stays awake only while the Reader is open', async () => {
  const { phone } = await openKumayl();
  expect(phone.getState().keepAwakeLockCount).toBe(1);
  await pressControls('Back');
  expect(phone.getState().keepAwakeLockCount).toBe(0);
});

test('a notification for a removed text says so', async () => {
  const { notifier } = await renderApp();
  act(() =>
    notifier.tapNotification({
      id: 'reminder',
      target: { kind: 'text', textId: 'removed' },
    }),
  );
  await flushUpdates();
  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
});

test('a repeated passage of several segments has one counter', () => {
  const segments = [
    { id: 'a', arabic: 'ا', repeatCount: 100 },
    { id: 'b', arabic: 'ب', repeatCount: 100 },
  ];
  expect(
    buildReaderItems({ segments }, 'interleaved').map(({ key }) => key),
  ).toEqual(['note', 'a', 'b', 'b:counter', 'end']);
});

test('"Below" puts the translation after the whole text', () => {
  const segments = [
    { id: 'a', arabic: 'ا', translation: 'A' },
    { id: 'b', arabic: 'ب', translation: 'B' },
  ];
  expect(
    buildReaderItems({ segments }, 'below').map(({ kind }) => kind),
  ).toEqual([
    'note',
    'segment',
    'segment',
    'translationHeading',
    'translation',
    'translation',
    'end',
  ]);
});
