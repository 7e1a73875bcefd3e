import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { en: enUS, es };

/** Formats isoDate, an ISO 8601 date or timestamp, in local time with a date-fns pattern. */
export default function formatDate(isoDate, pattern, language) {
  return format(parseISO(isoDate), pattern, { locale: DATE_LOCALES[language] });
}
