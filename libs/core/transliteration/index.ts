export { transliterateArabic } from './transliterate';
