import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isThisYear } from 'date-fns/isThisYear';

const DAY_NAMES = ['Today', 'Yesterday'];

const formatDate = (time, options) => new Date(time).toLocaleDateString('en-GB', options);
// A server time is in the future on a device whose clock is behind.
const countDaysAgo = (time) => Math.max(differenceInCalendarDays(Date.now(), time), 0);

export function formatNumber(number) {
  return number.toLocaleString('en-US');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Follows the 12- or 24-hour convention of the device's locale. */
export function formatTime(time) {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatDay(time) {
  const daysAgo = countDaysAgo(time);
  if (daysAgo < 7) {
    return DAY_NAMES[daysAgo] ?? formatDate(time, { weekday: 'short' });
  }
  return formatDate(time, {
    day: 'numeric',
    month: 'short',
    year: isThisYear(time) ? undefined : 'numeric',
  });
}

export function formatTimeOrDay(time) {
  return countDaysAgo(time) === 0 ? formatTime(time) : formatDay(time);
}

export function formatAge(time) {
  const minutes = differenceInMinutes(Date.now(), time);
  if (minutes < 1) {
    return 'Just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  return countDaysAgo(time) === 0 ? `${Math.floor(minutes / 60)} h ago` : formatDay(time);
}
