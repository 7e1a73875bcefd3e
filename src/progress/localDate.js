import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of time as 'yyyy-MM-dd'. These strings sort chronologically. */
export function getLocalDate(time) {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function shiftLocalDate(localDate, dayCount) {
  return getLocalDate(addDays(parseISO(localDate), dayCount));
}
