import { screen } from '@testing-library/react-native';
import { pressControls, renderApp, typeText } from '../../../test/render-app';

async function addMonths(amountText) {
  await renderApp();
  await pressControls('More', 'Missed prayers', 'Add missed', 'Months');
  await typeText('How many', amountText);
  await pressControls('Add missed');
}

test('two months in Persian digits add 60 of each prayer', async () => {
  await addMonths(' ۲ ');
  expect(screen.getAllByText('60 to make up')).toHaveLength(5);
});

test.each(['0', '1.5', '1,000', '1201', 'many'])(
  '"%s" is refused with the allowed range',
  async amountText => {
    await addMonths(amountText);
    expect(
      screen.getByText('Enter a whole number from 1 to 1200.'),
    ).toBeOnTheScreen();
  },
);

test('a make-up is recorded in one tap and can be undone', async () => {
  await addMonths('1');
  await pressControls('Made up one: Fajr');
  expect(screen.getByText('1 of 150 made up')).toBeOnTheScreen();
  await pressControls('Undo');
  expect(screen.getByText('0 of 150 made up')).toBeOnTheScreen();
});
