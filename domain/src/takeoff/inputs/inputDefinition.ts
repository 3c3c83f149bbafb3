import { capitalize, upperFirst } from 'es-toolkit';

/** `area` is in sqft, `length` in ft and `pitch` in inches of rise per 12 of run. */
export type InputDimension =
  | 'area'
  | 'length'
  | 'inches'
  | 'count'
  | 'percent'
  | 'pitch'
  | 'rate'
  | 'year'
  | 'boolean'
  | 'choice'
  | 'text';

export const DIMENSION_UNITS: Partial<Record<InputDimension, string>> = {
  area: 'sqft',
  length: 'ft',
  inches: 'in',
  percent: '%',
  pitch: 'in 12',
};

export interface InputDefinition<Name extends string = string> {
  name: Name;
  label: string;
  question: string;
  dimension: InputDimension;
  isRequired: boolean;
  /** Without one, an optional number is 0 unless `isDerived` is set. */
  defaultValue?: number | boolean | string;
  /** True when the assembly calculates an omitted value from other inputs. */
  isDerived?: boolean;
  /** True for an optional input that most jobs need, so a form shows it beside the required ones. */
  isProminent?: boolean;
  /** True for a property such as a height or a pitch, whose values cannot be summed like areas. */
  isNonAdditive?: boolean;
  allowsZero: boolean;
  /** On a size, it rejects feet that were meant as inches, and the reverse. */
  range?: readonly [min: number, max: number];
  choices?: { value: string; label: string }[];
  /** True when the value is one number per object, such as the diameter of each stump. */
  isList?: boolean;
  /** The length and width inputs of the rectangle that gives this area or perimeter. */
  sideNames?: [length: string, width: string];
  /** An input that can be given instead of this required one. */
  alternativeName?: string;
}

type InputOptions = Partial<Omit<InputDefinition, 'name' | 'dimension'>>;

export const REQUIRED = { isRequired: true };
export const PROMINENT = { isProminent: true };
export const NON_ADDITIVE = { isNonAdditive: true };

export function defineInput<Name extends string>(
  name: Name,
  label: string,
  dimension: InputDimension,
  options: InputOptions = {},
): InputDefinition<Name> {
  return {
    name,
    label,
    dimension,
    question: `What is the ${label.toLowerCase()}?`,
    isRequired: false,
    allowsZero: !options.isRequired && !options.defaultValue && !options.sideNames,
    ...options,
  };
}

export function defineCount<Name extends string>(
  name: Name,
  pluralNoun: string,
  options: InputOptions = {},
): InputDefinition<Name> {
  const question = `How many ${pluralNoun}?`;
  return defineInput(name, upperFirst(pluralNoun), 'count', { question, ...options });
}

export function defineFlag<Name extends string>(
  name: Name,
  label: string,
  defaultValue: boolean,
): InputDefinition<Name> {
  return defineInput(name, label, 'boolean', { question: `${label}?`, defaultValue });
}

/** Defines `${subject}Length` and `${subject}Width`, for use as another input's `sideNames`. */
export function defineSides<Subject extends string>(
  subject: Subject,
  options: InputOptions = { allowsZero: false },
): InputDefinition<`${Subject}Length` | `${Subject}Width`>[] {
  return (['Length', 'Width'] as const).map((side) =>
    defineInput(`${subject}${side}` as const, capitalize(`${subject} ${side}`), 'length', {
      ...NON_ADDITIVE,
      ...options,
    }),
  );
}
