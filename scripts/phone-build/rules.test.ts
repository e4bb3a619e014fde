import {
  findDevelopmentFiles,
  findForbiddenPermissions,
  findNetworkAccess,
  findOversizedBytecode,
  MAX_GZIPPED_BYTECODE_BYTES,
  mergePermissions,
} from './rules';

describe('findDevelopmentFiles', () => {
  test.each([
    'dev/fakes/clock.ts',
    'dev/tone.wav',
    'test/render.tsx',
    'libs/core/a.test.ts',
  ])('reports %s', path => {
    expect(findDevelopmentFiles([{ path, content: '' }])).toEqual([
      `${path} is development code`,
    ]);
  });

  test.each(['src/services/device.ts', 'node_modules/expo/dev/index.js'])(
    'accepts %s',
    path => {
      expect(findDevelopmentFiles([{ path, content: '' }])).toEqual([]);
    },
  );
});

describe('findNetworkAccess', () => {
  const checkSource = (content: string, path = 'src/a.tsx') =>
    findNetworkAccess([{ path, content }]);

  test.each([
    'fetch(url)',
    'globalThis.fetch(url)',
    "globalThis['fetch'](url)",
    'new XMLHttpRequest()',
    'new WebSocket(url)',
    'File.downloadFileAsync(url, file)',
    "<Image source={{ uri: 'https://example.org/a.png' }} />",
  ])('reports %s', content => {
    expect(checkSource(content)).toHaveLength(1);
  });

  test.each([
    '// fetch(url)',
    "const credit = 'https://example.org'",
    'prefetchCities()',
  ])('accepts %s', content => {
    expect(checkSource(content)).toEqual([]);
  });

  test('names the file and line', () => {
    expect(checkSource('\nfetch(url)')).toEqual([
      'src/a.tsx:2 can access the network: fetch',
    ]);
  });

  test('ignores libraries', () => {
    expect(checkSource('fetch(url)', 'node_modules/expo/index.js')).toEqual([]);
  });
});

describe('mergePermissions', () => {
  const declaration = '<uses-permission\n android:name="INTERNET" />';
  const removal =
    '<uses-permission android:name="INTERNET" tools:node="remove" />';

  test("includes a library's permission", () => {
    expect(mergePermissions([], [declaration])).toEqual(['INTERNET']);
  });

  test('lists a permission once', () => {
    expect(mergePermissions([declaration], [declaration])).toEqual([
      'INTERNET',
    ]);
  });

  test("applies the app's removal", () => {
    expect(mergePermissions([removal], [declaration])).toEqual([]);
  });

  test("does not apply a library's removal", () => {
    expect(mergePermissions([declaration], [removal])).toEqual(['INTERNET']);
  });

  test('ignores a removal in a comment', () => {
    expect(mergePermissions([`<!--\n${removal} -->`], [declaration])).toEqual([
      'INTERNET',
    ]);
  });

  test('includes uses-permission-sdk-23', () => {
    expect(
      mergePermissions([], ['<uses-permission-sdk-23 android:name="CAMERA"/>']),
    ).toEqual(['CAMERA']);
  });
});

test('findForbiddenPermissions reports only permissions outside the allowlist', () => {
  expect(
    findForbiddenPermissions([
      'android.permission.VIBRATE',
      'android.permission.INTERNET',
    ]),
  ).toEqual(['android.permission.INTERNET is not in the permission allowlist']);
});

describe('findOversizedBytecode', () => {
  test('accepts the limit', () => {
    expect(findOversizedBytecode(MAX_GZIPPED_BYTECODE_BYTES)).toEqual([]);
  });

  test('reports one byte more', () => {
    expect(findOversizedBytecode(MAX_GZIPPED_BYTECODE_BYTES + 1)).toHaveLength(
      1,
    );
  });
});
