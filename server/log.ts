import { type Logger, pino } from "pino"

export type Log = Logger

/** An error's message can quote a query's values or a mail's address, so only its place is kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  }
}

export function createLog(level: string): Log {
  return pino({ level, serializers: { err: describeError } })
}
