import { escapeRegExp, upperFirst } from 'es-toolkit';

import { LIMITS } from '../../core';

function buildNounPattern(noun: string, suffix = ''): RegExp {
  return new RegExp(`\\b${escapeRegExp(noun.replace(/s$/, ''))}s?\\b${suffix}`, 'i');
}

/**
 * Makes a product name into a description that says what the material is: "architectural" becomes
 * "Architectural shingles", and "Shaker cabinets" becomes "Shaker base cabinets".
 */
export function describeProduct(
  product: string,
  noun: string,
  nounPattern = buildNounPattern(noun),
): string {
  const name = upperFirst(product.slice(0, LIMITS.maxNameLength));
  if (nounPattern.test(name)) return name;
  const headNoun = noun.slice(noun.lastIndexOf(' ') + 1);
  return upperFirst(`${name.replace(buildNounPattern(headNoun, '$'), '').trim()} ${noun}`.trim());
}
