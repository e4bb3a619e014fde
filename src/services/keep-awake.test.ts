import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('releases only its own lock when locks overlap', () => {
  const releaseFirst = keepAwake.acquireLock();
  keepAwake.acquireLock();
  releaseFirst();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock
    .calls;
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});
