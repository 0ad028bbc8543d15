import dayjs from 'dayjs';

/** Demo dates follow the day of seeding, so that due dates stay meaningful. */
export function getRelativeDate(dayOffset: number): string {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}
