import { CONTENT_FILES } from '../../libs/content/generated/content-files';
import * as cityData from '../../libs/core/cities/city-data';
import { createTestServices } from '../../test/create-test-services';
import { mountApp } from '../../test/render-app';

// Keeps the real module, with each function replaced by a spy on it.
jest.mock('../../libs/core/cities/city-data', () =>
  Object.fromEntries(
    Object.entries(jest.requireActual('../../libs/core/cities/city-data')).map(
      ([name, value]) => [
        name,
        typeof value === 'function' ? jest.fn(value) : value,
      ],
    ),
  ),
);

test('start-up loads no content but the text catalogue and the events', async () => {
  const loaders = Object.keys(CONTENT_FILES).map(path => [
    path,
    jest.spyOn(CONTENT_FILES, path),
  ]);
  await mountApp(await createTestServices());
  expect(
    loaders
      .filter(([, loader]) => loader.mock.calls.length > 0)
      .map(([path]) => path),
  ).toEqual(['catalogues/texts-en', 'events/en', 'events/events']);
});

test('start-up does not load the city list', async () => {
  const services = await createTestServices({
    settings: { locationMode: 'auto' },
  });
  const countCalls = () =>
    Object.values(cityData)
      .filter(jest.isMockFunction)
      .flatMap(spy => spy.mock.calls).length;
  const seedingCallCount = countCalls();
  await mountApp(services);
  expect([seedingCallCount > 0, countCalls()]).toEqual([
    true,
    seedingCallCount,
  ]);
});
