export * from './language-names';
export * from './locale';
export * from './locale-context';
export type { TranslationKey } from './translator';
export { convertDigits } from './digits';
export * from './date-caveats';
