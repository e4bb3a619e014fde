import { AppState, type AppStateStatus } from 'react-native';
import { appState, runPermissionPrompt } from './app-state';

const listener = jest.fn();

function emitStates(...states: AppStateStatus[]) {
  for (const state of states) {
    AppState.currentState = state;
    jest.mocked(AppState.addEventListener).mock.calls[0][1](state);
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  appState.subscribe(listener);
});

test('reports each move between foreground and background once', () => {
  emitStates('inactive', 'background', 'inactive', 'active');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('ignores the inactive state of an iOS system dialog', () => {
  emitStates('inactive', 'active');
  expect(listener).not.toHaveBeenCalled();
});

test('ignores the background state of an Android permission dialog', async () => {
  await runPermissionPrompt(async () => emitStates('background', 'active'));
  expect(listener).not.toHaveBeenCalled();
});

test('reports the background again after a prompt rejects', async () => {
  await runPermissionPrompt(() => Promise.reject(new Error())).catch(() => {});
  emitStates('background');
  expect(listener.mock.calls).toEqual([[false]]);
});
