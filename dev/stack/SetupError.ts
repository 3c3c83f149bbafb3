/** A problem that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}
