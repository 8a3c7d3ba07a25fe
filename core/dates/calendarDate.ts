function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** The `YYYY-MM-DD` date of an instant in the device's time zone. */
export function toCalendarDate(instant: Date | number | string): string {
  const date = new Date(instant);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** The `YYYY-MM-DD` date of an instant in UTC. */
export function toUtcDate(instant: Date | number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

/** The `HH:mm` wall time of an instant in the device's time zone. */
export function toWallTime(instant: Date | number | string): string {
  const date = new Date(instant);
  return `${padNumber(date.getHours(), 2)}:${padNumber(date.getMinutes(), 2)}`;
}

/** The instant of `wallTime` on `calendarDate` in the device's time zone; never parsed as UTC. */
export function toLocalDate(calendarDate: string, wallTime = '00:00'): Date {
  const [year = NaN, month = NaN, day = NaN] = calendarDate.split('-').map(Number);
  const [hours = 0, minutes = 0] = wallTime.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  const date = toLocalDate(calendarDate, '12:00');
  date.setDate(date.getDate() + dayCount);
  return toCalendarDate(date);
}

/** The UTC instant of a local `date` and `time`; `previous`, seconds included, if it has that date and time. */
export function toInstant(date: string, time: string, previous?: string): string {
  const isUnchanged = previous && toCalendarDate(previous) === date && toWallTime(previous) === time;
  return isUnchanged ? previous : toLocalDate(date, time).toISOString();
}
