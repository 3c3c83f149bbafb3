import { z } from 'zod';

/** The suggested currencies. Any ISO 4217 code is accepted. */
export const CURRENCY_LABELS: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  GBP: 'British pound',
  EUR: 'Euro',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  MXN: 'Mexican peso',
};

/** The suggested time zones; Hermes cannot list them. Any IANA name is accepted. */
export const TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern (New York, Toronto)',
  'America/Chicago': 'Central (Chicago, Winnipeg)',
  'America/Denver': 'Mountain (Denver)',
  'America/Phoenix': 'Arizona (Phoenix)',
  'America/Los_Angeles': 'Pacific (Los Angeles)',
  'America/Anchorage': 'Alaska (Anchorage)',
  'Pacific/Honolulu': 'Hawaii (Honolulu)',
  'America/Halifax': 'Atlantic (Halifax)',
  'Europe/London': 'United Kingdom (London)',
  'Europe/Berlin': 'Central Europe (Berlin, Paris)',
  'Australia/Sydney': 'Eastern Australia (Sydney)',
  'Pacific/Auckland': 'New Zealand (Auckland)',
};

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a code like USD.');

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isTimeZone, 'Enter a time zone like America/Chicago.');

export function formatCurrencyName(currency: string): string {
  return CURRENCY_LABELS[currency] ?? currency;
}

/** Formats a zone that has no label, such as "America/Mexico_City", as "Mexico City". */
export function formatTimeZoneName(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}
