import {
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

import { convertSpokenDigits } from './callerSpeech';

/** Some carriers send a withheld caller ID as zeros, or as UNAVAILABLE in keypad digits. */
const WITHHELD_DIGITS_PATTERN = /^(?:1?0*|86282452253)$/;

function getDialingDefaults(homeNumber: string | null): {
  defaultCountry?: CountryCode;
  defaultCallingCode?: string;
} {
  const number = parsePhoneNumberFromString(homeNumber ?? '');
  return { defaultCountry: number?.country, defaultCallingCode: number?.countryCallingCode };
}

/**
 * Converts a typed number or a caller ID to E.164; null when `text` is not a phone number, such as
 * "anonymous". A national number is read in the country of `homeNumber`, which is in E.164.
 */
export function normalizePhoneNumber(text: string, homeNumber: string | null): string | null {
  if (WITHHELD_DIGITS_PATTERN.test(text.replace(/\D/g, ''))) return null;
  const candidates = [
    parsePhoneNumberFromString(text, getDialingDefaults(homeNumber)),
    // SIP trunks often omit the plus sign of an international number.
    parsePhoneNumberFromString(`+${text}`),
  ];
  const match =
    candidates.find((number) => number?.isValid()) ??
    candidates.find((number) => number?.isPossible());
  return match?.number ?? null;
}

/** The first complete number in recognized speech, in E.164. Unlike a caller ID, it is never guessed to be foreign. */
export function findSpokenPhoneNumber(speech: string, homeNumber: string | null): string | null {
  const [match] = findPhoneNumbersInText(
    convertSpokenDigits(speech),
    getDialingDefaults(homeNumber),
  );
  return match?.number.number ?? null;
}

/** Formats an E.164 number, with its country code only if that differs from `homeNumber`'s. */
export function formatPhoneNumber(number: string, homeNumber: string | null): string {
  const parsedNumber = parsePhoneNumberFromString(number);
  if (!parsedNumber) return number;
  return parsedNumber.countryCallingCode === getDialingDefaults(homeNumber).defaultCallingCode
    ? parsedNumber.formatNational()
    : parsedNumber.formatInternational();
}
