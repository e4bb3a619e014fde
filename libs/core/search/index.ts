export { convertDigitsToAscii } from './digits';
export { normalizeSearchText } from './normalize-search-text';
export { parseDecimal } from './parse-decimal';
