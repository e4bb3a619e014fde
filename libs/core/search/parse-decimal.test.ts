import { parseDecimal } from '.';

test.each([
  ['32.616', 32.616],
  ['32,616', 32.616],
  ['۳۲٫۶۱۶', 32.616],
  ['٣٢٫٦١٦', 32.616],
  ['\u22120.1278', -0.1278],
  ['\u200e-\u200f ۴۴ ', -44],
  ['+.5', 0.5],
  ['7.', 7],
  ['0', 0],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-',
  '.',
  '1,234.5',
  '1e3',
  '0x10',
  'Infinity',
  '32°',
  '--1',
  '1-',
])('rejects "%s"', text => {
  expect(parseDecimal(text)).toBeUndefined();
});

test('rejects a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeUndefined();
});
