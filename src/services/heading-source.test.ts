import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import { createHeadingSource } from './heading-source';

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(async () => {}),
}));

function readSample(heading: number, accuracy: number) {
  const listener = jest.fn();
  createHeadingSource().subscribe(listener);
  CompassHeading.start.mock.calls[0][1]({ heading, accuracy });
  return listener.mock.calls[0][0];
}

const ACCURACY_CASES: [number, string][] =
  Platform.OS === 'ios'
    ? [
        [-1, 'low'],
        [0, 'high'],
        [25, 'high'],
        [26, 'low'],
      ]
    : [
        [-1, 'low'],
        [1, 'low'],
        [2, 'high'],
        [3, 'high'],
      ];

beforeEach(() => jest.clearAllMocks());

test.each(ACCURACY_CASES)(
  'maps accuracy %i to %s',
  (accuracy, expectedAccuracy) => {
    expect(readSample(119, accuracy)).toEqual({
      magneticHeading: 119,
      accuracy: expectedAccuracy,
    });
  },
);

test('normalizes a negative heading', () => {
  expect(readSample(-10, 3).magneticHeading).toBe(350);
});

test('starts the sensor once for two subscribers', () => {
  const { subscribe } = createHeadingSource();
  subscribe(jest.fn());
  subscribe(jest.fn());
  expect(CompassHeading.start.mock.calls).toEqual([[1, expect.any(Function)]]);
});

test('stops the sensor with the last subscriber', () => {
  const { subscribe } = createHeadingSource();
  const unsubscribeFirst = subscribe(jest.fn());
  const unsubscribeSecond = subscribe(jest.fn());
  unsubscribeFirst();
  expect(CompassHeading.stop).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
});

test('logs a failed start', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  CompassHeading.start.mockRejectedValueOnce(new Error('failed_start'));
  createHeadingSource().subscribe(jest.fn());
  await new Promise(resolve => setTimeout(resolve));
  expect(warn).toHaveBeenCalled();
});
