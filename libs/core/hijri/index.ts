export {
  addHijriMonths,
  convertFromHijri,
  convertToHijri,
  getHijriMonthLength,
  type HijriDate,
  type HijriMonth,
} from './hijri';
