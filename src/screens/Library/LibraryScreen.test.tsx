import { screen } from '@testing-library/react-native';
import { createStorage } from '../../../libs/database';
import { createTestServices } from '../../../test/create-test-services';
import {
  mountApp,
  pressControls,
  renderApp,
  typeText,
  updatePhone,
} from '../../../test/render-app';

const SEARCH_LABEL = 'Search by title or Arabic phrase';

test('a series folds into one row', async () => {
  await renderApp();
  await pressControls('Duas', 'Sahifa');
  expect(
    screen.getByLabelText('Duas for each weekday, 7 texts'),
  ).toBeOnTheScreen();
});

test('the bookmarked filter has an empty state', async () => {
  await renderApp();
  await pressControls('Duas', 'Bookmarked');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('an oversized query is refused with its cause', async () => {
  await renderApp();
  await pressControls('Duas');
  await typeText(SEARCH_LABEL, 'a'.repeat(100_000));
  expect(screen.getByText(/too long/)).toBeOnTheScreen();
});

test('a failed bookmark write shows a message and leaves the toggle unchanged', async () => {
  const services = await renderApp();
  await pressControls('Duas');
  await updatePhone(services, { isDiskFull: true });
  await pressControls('Bookmark Dua Kumayl');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bookmark Dua Kumayl')).toBeOnTheScreen();
});

test('stored ids of removed texts are passed over', async () => {
  const services = await createTestServices();
  const { bookmarks, readingPositions } = createStorage(services);
  const position = { segmentId: 'removed', fraction: 0, progress: 0.5 };
  await bookmarks.save({ id: 'first', textId: 'removed', createdAt: 1 });
  await readingPositions.save(
    { ...position, contentId: 'dua-ahd', updatedAt: 1 },
    { ...position, contentId: 'removed', updatedAt: 2 },
  );
  await mountApp(services);
  await pressControls('Duas', 'Continue reading');
  expect(screen.getByText('Recommended by')).toBeOnTheScreen();
});
