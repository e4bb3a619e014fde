import { screen } from '@testing-library/react-native';
import { pressControls, renderApp, typeText } from '../../../test/render-app';

async function openTasbih() {
  await renderApp();
  await pressControls('More', 'Tasbih');
}

test('Undo takes back one tap', async () => {
  await openTasbih();
  await pressControls('Count', 'Count', 'Undo');
  expect(screen.getByText('1 of 100')).toBeOnTheScreen();
});

test('a reset can be undone', async () => {
  await openTasbih();
  await pressControls('Count', 'Count', 'Reset', 'Undo');
  expect(screen.getByText('2 of 100')).toBeOnTheScreen();
});

test('the free counter completes at its target', async () => {
  await openTasbih();
  await pressControls('Free', 'Target');
  await typeText('Target', '٢');
  await pressControls('Save', 'Count', 'Count');
  expect(screen.getByText('Complete')).toBeOnTheScreen();
});
