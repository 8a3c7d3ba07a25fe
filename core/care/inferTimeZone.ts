import { toZonedDate, toZonedTime } from './zonedTime';

const MAX_WESTERN_HOURS = 12;
const MAX_EASTERN_HOURS = 14;

/** A zone without daylight saving for each UTC offset that has one. `Etc/GMT` names have the opposite sign. */
const FIXED_OFFSET_ZONES = [
  ...Array.from({ length: MAX_WESTERN_HOURS }, (_zone, index) => `Etc/GMT+${index + 1}`),
  ...Array.from({ length: MAX_EASTERN_HOURS }, (_zone, index) => `Etc/GMT-${index + 1}`),
  'Pacific/Marquesas',
  'Asia/Tehran',
  'Asia/Kabul',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Yangon',
  'Australia/Eucla',
  'Australia/Darwin',
];

/** Clients write a zero offset wherever they are, so it says nothing about their zone. */
const ZERO_OFFSET = /(Z|[+-]00:00)$/;

/**
 * The likeliest zone of the client that wrote the ISO 8601 `instant`: the first regional zone of
 * `knownZones` that agrees with its UTC offset, else a zone with that offset all year, else UTC.
 */
export function inferTimeZone(instant: string, knownZones: readonly string[]): string {
  const regionalZones = knownZones.filter((zone) => !/^(UTC|Etc\/)/.test(zone));
  if (ZERO_OFFSET.test(instant)) return regionalZones[0] ?? 'UTC';
  const time = Date.parse(instant);
  const hasSameOffset = (zone: string): boolean =>
    instant.startsWith(`${toZonedDate(time, zone)}T${toZonedTime(time, zone)}`);
  return [...regionalZones, ...FIXED_OFFSET_ZONES].find(hasSameOffset) ?? 'UTC';
}
