import { parsePhoneNumberFromString } from 'libphonenumber-js';

function getCallingCode(number: string | null): string | undefined {
  return parsePhoneNumberFromString(number ?? '')?.countryCallingCode;
}

/**
 * Converts a typed number or a caller ID to E.164; null when `text` is not a phone number, such as
 * "anonymous". A national number is read in the country of `homeNumber`, which is in E.164.
 */
export function normalizePhoneNumber(text: string, homeNumber: string | null): string | null {
  // Some carriers send a withheld caller ID as zeros.
  if (!/[1-9]/.test(text)) return null;
  const candidates = [
    parsePhoneNumberFromString(text, { defaultCallingCode: getCallingCode(homeNumber) }),
    // SIP trunks often omit the plus sign of an international number.
    parsePhoneNumberFromString(`+${text}`),
  ];
  const match =
    candidates.find((number) => number?.isValid()) ??
    candidates.find((number) => number?.isPossible());
  return match?.number ?? null;
}

/** Formats an E.164 number, with its country code only if that differs from `homeNumber`'s. */
export function formatPhoneNumber(number: string, homeNumber: string | null): string {
  const parsedNumber = parsePhoneNumberFromString(number);
  if (!parsedNumber) return number;
  return parsedNumber.countryCallingCode === getCallingCode(homeNumber)
    ? parsedNumber.formatNational()
    : parsedNumber.formatInternational();
}
