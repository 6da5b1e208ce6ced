import { useServices } from '../../state/useServices';
import { createFormatter, type Formatter } from './createFormatter';

// Hermes builds each Intl object through the platform's locale library, too slowly for list rows.
const formattersByLocale = new Map<string, Formatter>();

function getFormatter(locale: string): Formatter {
  const formatter = formattersByLocale.get(locale) ?? createFormatter(locale);
  formattersByLocale.set(locale, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  return getFormatter(useServices().deviceInfo.locale);
}
