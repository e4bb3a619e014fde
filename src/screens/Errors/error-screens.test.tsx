import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/create-test-services';
import { mountApp, pressControls } from '../../../test/render-app';

async function mountWithUnreadableDatabase() {
  const services = await createTestServices();
  services.phone.update({ isDatabaseUnreadable: true });
  const deleteDatabase = jest.spyOn(services.database, 'deleteDatabase');
  await mountApp(services);
  return deleteDatabase;
}

test('an unreadable database is not reset without confirmation', async () => {
  const deleteDatabase = await mountWithUnreadableDatabase();
  await pressControls('Try again', 'Reset Misbah', 'Cancel');
  expect(deleteDatabase).not.toHaveBeenCalled();
});

test('a confirmed reset leads to First run', async () => {
  await mountWithUnreadableDatabase();
  await pressControls('Reset Misbah', 'Delete everything');
  expect(screen.getByText('Choose your language')).toBeOnTheScreen();
});

test('a rendering error shows a screen from which the app recovers', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  const getTimeZone = jest
    .spyOn(services.device, 'getTimeZone')
    .mockImplementation(() => {
      throw new Error('native module failed');
    });
  await mountApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  getTimeZone.mockRestore();
  await pressControls('Try again');
  expect(screen.getByText('Next prayer')).toBeOnTheScreen();
  consoleError.mockRestore();
});
