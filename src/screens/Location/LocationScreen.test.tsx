import { screen } from '@testing-library/react-native';
import { pressControls, renderApp, typeText } from '../../../test/render-app';

async function chooseCity(name) {
  await pressControls('Change location');
  await typeText('Search for a city', name);
  await pressControls(`${name}, `);
}

test('an earlier city stays among the saved places', async () => {
  await renderApp();
  await chooseCity('Paris');
  await pressControls('Change location');
  expect(
    screen.getByRole('radio', { name: /^Karbala/, checked: false }),
  ).toBeOnTheScreen();
});

test('deleting a saved place can be undone', async () => {
  await renderApp();
  await chooseCity('Paris');
  await pressControls('Change location', 'Delete Karbala', 'Undo');
  expect(screen.getByLabelText('Delete Karbala')).toBeOnTheScreen();
});

test('a later move to Iran offers the methods on Home', async () => {
  await renderApp({
    city: 'london',
    settings: { methodPromptCountryCodes: [] },
  });
  await chooseCity('Mashhad');
  expect(screen.getByText('Match your local timetable')).toBeOnTheScreen();
});

test('leaving typed coordinates asks first', async () => {
  await renderApp();
  await pressControls('Change location', 'Enter coordinates');
  await typeText('Latitude', '32');
  await pressControls('Back');
  expect(screen.getByText('Discard this place?')).toBeOnTheScreen();
});
