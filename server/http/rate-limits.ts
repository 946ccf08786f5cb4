import type { RateLimitOptions } from "@fastify/rate-limit"

import { Refusal } from "@/core/contract/reasons"
import { MINUTE } from "@/core/time/local-time"
import type { Settings } from "@/server/settings"

/** Roomy, since the dictionary is asked at each keystroke and a classroom shares one address. */
const GENERAL_LIMIT = 1200

export function rateLimitOf(settings: Settings, perMinute = GENERAL_LIMIT): RateLimitOptions {
  return {
    max: Math.ceil(perMinute * settings.RATE_LIMIT_FACTOR),
    timeWindow: MINUTE,
    errorResponseBuilder: () => new Refusal("rate_limited"),
  }
}
