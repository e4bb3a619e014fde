import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { App } from '../App';
import { createTestServices } from './create-test-services';

/** Lets pending writes, effects and navigation finish. */
export async function flushUpdates() {
  await act(() => new Promise(resolve => setTimeout(resolve, 20)));
}

export async function mountApp(services) {
  render(<App services={services} />);
  await screen.findAllByRole('button');
  await flushUpdates();
  return services;
}

export async function renderApp(options) {
  return mountApp(await createTestServices(options));
}

export async function restartApp(services) {
  screen.unmount();
  await flushUpdates();
  await mountApp(services);
}

/** Presses each control in turn, inside the open sheet if there is one. A string matches the start of a label. */
export async function pressControls(...labels) {
  for (const label of labels) {
    const [sheet] = screen
      .UNSAFE_queryAllByType(Modal)
      .filter(({ props }) => props.visible);
    const matches = await (sheet ? within(sheet) : screen).findAllByLabelText(
      new RegExp(`^${label.replace(/[()?+]/g, '\\$&')}`),
    );
    fireEvent.press(matches.at(-1));
    await flushUpdates();
  }
}

export async function typeText(label, text) {
  const input = screen
    .getAllByLabelText(label)
    .find(({ type }) => type === 'TextInput');
  fireEvent.changeText(input, text);
  await flushUpdates();
}

export async function updatePhone(services, changes) {
  act(() => services.phone.update(changes));
  await flushUpdates();
}

export async function reopenApp(services, changes = {}) {
  await updatePhone(services, { isActive: false });
  await updatePhone(services, { ...changes, isActive: true });
}
