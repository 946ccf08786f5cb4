import * as z from "zod"

import { OperatorError } from "./operator-error"

const list = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean))

function serviceUrl(schemes: RegExp, example: string): z.ZodString {
  return z
    .string()
    .regex(schemes, { error: `must begin with ${example}`, abort: true })
    .refine(
      (url) => URL.canParse(url),
      "is not a URL. In a password, write / as %2F, # as %23 and ? as %3F",
    )
}

const proxy = z.union([z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be loopback, IP addresses or CIDR ranges, separated by commas",
})

/** What a real school must set. The demo takes each of these too, but needs none. */
const services = z.object({
  DATABASE_URL: serviceUrl(/^postgres(ql)?:\/\//, "postgres://"),
  SECRET: z.string().min(32, "must be at least 32 characters"),
  SMTP_URL: serviceUrl(/^smtps?:\/\//, "smtp:// or smtps://"),
  MAIL_FROM: z.string().includes("@", "must be an e-mail address"),
  TURN_URLS: list
    .refine(
      (urls) => urls.every((url) => /^(turns?|stun):\S+$/.test(url)),
      "must be turn:, turns: or stun: addresses, separated by commas",
    )
    .refine((urls) => urls.some((url) => !url.startsWith("stun:")), "must name a relay"),
  TURN_SECRET: z.string().min(16, "must be at least 16 characters"),
})

const tuning = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().optional(),
  TRUST_PROXY: list.pipe(z.array(proxy)).default(["loopback"]),
  RATE_LIMIT_FACTOR: z.coerce.number("must be a number").positive().default(1),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).optional(),
})

const demoSettings = services.partial().extend(tuning.shape)
export type Settings = z.infer<typeof demoSettings> & { demo: boolean }

const NEEDS = {
  demo: demoSettings,
  school: services.extend(tuning.shape),
  /** The operator's commands on a real school, which send no mail and start no call. */
  database: demoSettings.extend({ DATABASE_URL: services.shape.DATABASE_URL }),
}

/** Reads the environment, naming every setting that is missing or wrong. */
export function readSettings(
  env: Record<string, string | undefined>,
  need: keyof typeof NEEDS,
): Settings {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  )
  const parsed = NEEDS[need].safeParse(given)
  if (parsed.success) return { ...parsed.data, demo: need === "demo" }
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return `${name} ${name in given ? message : "is not set"}.`
  })
  throw new OperatorError([...new Set(faults)].join("\n"))
}
