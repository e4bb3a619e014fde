import { screen } from '@testing-library/react-native';
import { listChapters, loadChapter } from '../../../libs/content';
import { createStorage } from '../../../libs/database';
import { pressControls, renderApp } from '../../../test/render-app';

const [{ options, correctIndex, explanation }] = loadChapter(
  'prophet-1',
  'en',
).questions;

async function answerFirstQuestion(optionIndex) {
  const services = await renderApp();
  await pressControls(
    'More',
    'History',
    listChapters('en')[0].title,
    'Take quiz',
    options[optionIndex],
  );
  return services;
}

test('a wrong answer is named and explained', async () => {
  await answerFirstQuestion((correctIndex + 1) % 4);
  expect(screen.getByText('Not correct')).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('an answer cannot be changed', async () => {
  await answerFirstQuestion((correctIndex + 1) % 4);
  await pressControls(options[correctIndex]);
  expect(screen.queryByText('Correct')).toBeNull();
});

test('leaving part-way stores nothing', async () => {
  const services = await answerFirstQuestion(correctIndex);
  await pressControls('Next question', 'Back');
  expect(await createStorage(services).quizResults.listAll()).toEqual([]);
});
