import { addToCount, getTasbihProgress } from '.';

const createFatimaCounter = count => ({ mode: 'fatima', count, target: 100 });

test.each([
  [0, 0, 0],
  [33, 0, 33],
  [34, 1, 0],
  [67, 2, 0],
  [100, 2, 33],
])('count %i is stage %i at %i', (count, stageIndex, stageCount) => {
  expect(getTasbihProgress(createFatimaCounter(count))).toMatchObject({
    stageIndex,
    stageCount,
  });
});

test('the Tasbih of Lady Fatima stops at 100', () => {
  expect(addToCount(createFatimaCounter(100), 1).count).toBe(100);
});

test('the free counter counts past its target', () => {
  expect(addToCount({ mode: 'free', count: 7, target: 7 }, 1).count).toBe(8);
});
