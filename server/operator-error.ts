/** A fault that the operator can mend. The command prints its message alone, and stops. */
export class OperatorError extends Error {}
