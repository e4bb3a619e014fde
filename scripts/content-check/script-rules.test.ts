import { createStringFile, listKeys } from './fixtures';
import { checkScript } from './script-rules';

test.each([
  ['fa', 'دعای کمیل', 'دعای Kumayl'],
  ['fa', 'یک', 'يك'],
  ['ur', 'ایک', 'ايك'],
  ['ar', 'كميل', 'کمیل'],
  ['ar', 'دعاء، زيارة', 'دعاء · زيارة'],
  ['az', 'Kumeyl duası', 'Кумейл'],
  ['tr', 'Ehlibeyt', 'Əhli-beyt'],
  ['fr', 'Shaʿbān', 'شعبان'],
] as const)('%s accepts "%s" and rejects "%s"', (language, valid, invalid) => {
  const problems = checkScript(
    createStringFile({ language, strings: { valid, invalid } }),
  );
  expect([...new Set(listKeys(problems))]).toEqual(['invalid']);
});

test('allows Latin tokens only in interface strings', () => {
  const file = createStringFile({
    language: 'ar',
    strings: { hint: 'ملف MP3 من geonames.org {{name}}' },
  });
  expect(checkScript({ ...file, collection: 'interface' })).toEqual([]);
  expect(listKeys(checkScript(file))).toEqual(['hint']);
});
