import { normalizeSearchText } from '.';

test.each([
  ['case and dotted I', 'İSTANBUL', 'istanbul'],
  ['dotless i', 'Bakı', 'baki'],
  ['schwa', 'GƏNCƏ', 'gence'],
  ['accents', 'São Paulo', 'sao paulo'],
  ['stroked letters', 'Tromsø', 'tromso'],
  ['spaces and punctuation', 'Mazar-i Sharif', 'mazarisharif'],
  ['apostrophes and modifier letters', 'Duʿāʾ', "du'a"],
  ['vowel marks', 'كُمَيْل', 'كميل'],
  ['the leading article', 'النجف', 'نجف'],
  ['kaf and yeh variants', 'کمیل', 'كميل'],
  ['teh marbuta and heh', 'مكة', 'مکه'],
  ['Urdu heh', 'مکہ', 'مکه'],
  ['standalone hamza', 'كربلاء', 'کربلا'],
  ['hamza on alef', 'أصفهان', 'اصفهان'],
  ['hamza on waw and yeh', 'مؤمن طائف', 'مومن طایف'],
  ['tatweel', 'قـــم', 'قم'],
  ['joiners and bidi marks', '\u200fخرم\u200cآباد', 'خرم اباد'],
  ['presentation forms', '\ufed7\ufee2', 'قم'],
])('ignores %s', (_, text, equivalentText) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(equivalentText));
});

test('converts Arabic-Indic and Persian digits to ASCII', () => {
  expect(normalizeSearchText('٠٤٩ ۰۴۹')).toBe('049049');
});

test('keeps an article that is the whole text', () => {
  expect(normalizeSearchText('ال')).toBe('ال');
});

test('keeps letters of other scripts', () => {
  expect(normalizeSearchText('Баку')).toBe('баку');
});
