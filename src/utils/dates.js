/**
 * Dates as text, in the phone's current zone. A `moment` is a Date, epoch ms or an ISO timestamp;
 * a `day` is "YYYY-MM-DD".
 */

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

export const toTimestamp = (moment) => new Date(moment).toISOString();

export const toDay = (moment) => format(moment, 'yyyy-MM-dd');

export const formatDate = (moment) => format(moment, 'd MMM yyyy');

export const formatDay = (day) => formatDate(parseISO(day));

export const formatTimeOfDay = (moment) => format(moment, 'HH:mm');

export const formatDateAndTime = (moment) => `${formatDate(moment)}, ${formatTimeOfDay(moment)}`;

/** "Today", "Yesterday" or "Mon 4 Jan", with the year when it is not this one. */
export function formatRelativeDay(moment, today) {
  const daysAgo = differenceInCalendarDays(today, moment);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(moment, isSameYear(moment, today) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
