import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['tap', 'impactLight'],
  ['stageComplete', 'notificationSuccess'],
  ['aligned', 'impactMedium'],
] as const)('plays %s as %s, in silent mode too', (effect, expectedType) => {
  haptics.playEffect(effect);
  expect(trigger).toHaveBeenLastCalledWith(expectedType, {
    ignoreAndroidSystemSettings: true,
  });
});
