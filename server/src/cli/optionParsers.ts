import { InvalidArgumentError } from 'commander';
import { IANAZone } from 'luxon';
import { normalizeAgencyCode } from '../agencies/queries.js';
import type { FareType } from '../agencies/schemas.js';
import { dateSchema } from '../http/schemas.js';

const MAX_FARE_TYPE_COUNT = 12;
const MAX_FARE_TEXT_LENGTH = 40;

export function createTextParser(maxLength: number) {
  return function parseText(value: string): string {
    const text = value.trim().normalize('NFC');
    if (text !== '' && text.length <= maxLength && !/\p{Cc}/u.test(text)) return text;
    throw new InvalidArgumentError(`Expected one line of 1 to ${maxLength} characters.`);
  };
}

export function parseAgencyCode(value: string): string {
  const code = normalizeAgencyCode(value);
  if (/^[a-z\d][a-z\d_-]{0,39}$/.test(code)) return code;
  throw new InvalidArgumentError('Expected up to 40 letters, digits, hyphens and underscores.');
}

/** Refuses abbreviations such as EST, which is valid but has no daylight saving time. */
export function parseTimezone(value: string): string {
  if (!IANAZone.isValidZone(value) || !(value.includes('/') || value === 'UTC')) {
    throw new InvalidArgumentError('Expected an IANA time zone such as America/Chicago.');
  }
  // A phone may match the name by case. The resolved name can also be an outdated alias.
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: value }).resolvedOptions();
  return timeZone.toLowerCase() === value.toLowerCase() ? timeZone : value;
}

/** Returns '' for an empty value, which removes the number. */
export function parsePhoneNumber(value: string): string {
  const phoneNumber = value.trim();
  if (/^(\+?[\d ().-]{2,30}\d)?$/.test(phoneNumber)) return phoneNumber;
  throw new InvalidArgumentError('Expected a phone number such as "+1 812 555 0100".');
}

/** Reads "Full,Day pass,senior=Senior 65+". A fare with no code gets one from its label. */
export function parseFareTypes(value: string): FareType[] {
  const parseFareText = createTextParser(MAX_FARE_TEXT_LENGTH);
  const fareTypes = value.split(',').map((entry) => {
    const separatorIndex = entry.indexOf('=');
    const label = parseFareText(entry.slice(separatorIndex + 1));
    const code = separatorIndex === -1 ? label : parseFareText(entry.slice(0, separatorIndex));
    return { code: code.toLowerCase().replace(/\s+/g, '_'), label };
  });

  if (fareTypes.length > MAX_FARE_TYPE_COUNT) {
    throw new InvalidArgumentError(`Expected at most ${MAX_FARE_TYPE_COUNT} fare types.`);
  }
  if (new Set(fareTypes.map(({ code }) => code)).size < fareTypes.length) {
    throw new InvalidArgumentError('Two fare types have the same code.');
  }
  return fareTypes;
}

export function parseDate(value: string): string {
  if (dateSchema.safeParse(value).success) return value;
  throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
}
