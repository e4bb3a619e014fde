import {
  createTestServices,
  startStore,
} from '../../../test/create-test-services';
import { countTasbih, recordQuizScore, selectTasbihCounter } from '..';

async function tapHundredTimes() {
  const services = await createTestServices();
  const store = await startStore(services);
  await Promise.all(
    Array.from({ length: 100 }, () => store.dispatch(countTasbih('fatima', 1))),
  );
  return services;
}

test('100 taps at once count 100 after a restart', async () => {
  const store = await startStore(await tapHundredTimes());
  expect(selectTasbihCounter(store.getState(), 'fatima').count).toBe(100);
});

test('taps 34, 67 and 100 have the stage haptic', async () => {
  const { hapticEffects } = (await tapHundredTimes()).phone.getState();
  expect(
    hapticEffects.flatMap((effect, index) =>
      effect === 'stageComplete' ? [index + 1] : [],
    ),
  ).toEqual([34, 67, 100]);
});

test('a lower quiz score keeps the best', async () => {
  const store = await startStore(await createTestServices());
  await store.dispatch(recordQuizScore('prophet-1', 4, 5));
  await store.dispatch(recordQuizScore('prophet-1', 2, 5));
  expect(store.getState().userData.quizResults).toMatchObject([{ best: 4 }]);
});
