import { createContext, useContext } from 'react';
import type { Locale } from './locale';

export const LocaleContext = createContext<Locale | undefined>(undefined);

export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale requires a LocaleContext provider');
  }
  return locale;
}
