import { screen } from '@testing-library/react-native';
import { listLessons } from '../../../libs/content';
import { pressControls, renderApp, restartApp } from '../../../test/render-app';

const [FIRST_LESSON, SECOND_LESSON] = listLessons('en');

async function openFirstLesson() {
  const services = await renderApp();
  await pressControls('More', 'Courses', FIRST_LESSON.title);
  return services;
}

test('completion survives a restart', async () => {
  const services = await openFirstLesson();
  await pressControls('Mark as complete');
  await restartApp(services);
  await pressControls('More');
  expect(screen.getByText('1 of 28 lessons')).toBeOnTheScreen();
});

test('completion can be undone', async () => {
  await openFirstLesson();
  await pressControls('Mark as complete', 'Completed', 'Back');
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

test('"Next lesson" opens the next one', async () => {
  await openFirstLesson();
  await pressControls('Next lesson');
  expect(screen.getByText(SECOND_LESSON.summary)).toBeOnTheScreen();
});
