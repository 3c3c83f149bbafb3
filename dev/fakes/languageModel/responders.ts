/** By task name: derives a model answer from the request's `input`. */
export type Responders = Record<string, (input: never) => unknown>;
