import dayjs from 'dayjs';

/** The ISO date in the device's time zone. */
export function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}
