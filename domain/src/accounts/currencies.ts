import { union } from 'es-toolkit';
import { z } from 'zod';

/** The ISO 4217 codes in circulation; Hermes cannot list them. */
const CURRENCY_CODES = `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND
  BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB
  EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY
  KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR
  MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF
  SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS
  UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/);

const SUGGESTED_CURRENCY_LABELS: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  GBP: 'British pound',
  EUR: 'Euro',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  MXN: 'Mexican peso',
};

export const currencySchema = z.enum(CURRENCY_CODES, 'Choose a currency.');

export function formatCurrencyName(currency: string): string {
  return SUGGESTED_CURRENCY_LABELS[currency] ?? currency;
}

/** The currency whose code is `searchText`, then the suggested ones that contain it. */
export function searchCurrencies(searchText: string): string[] {
  const query = searchText.trim().toUpperCase();
  return union(
    CURRENCY_CODES.filter((code) => code === query),
    Object.keys(SUGGESTED_CURRENCY_LABELS).filter((code) =>
      `${code} ${formatCurrencyName(code)}`.toUpperCase().includes(query),
    ),
  );
}
