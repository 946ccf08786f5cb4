import { createHmac, timingSafeEqual } from "node:crypto"

export interface Signer {
  /** A keyed hash, for values too short to survive a plain one. */
  digest(purpose: string, value: string): string
  seal(purpose: string, claims: object): string
  /** The claims sealed for this purpose, or null. */
  unseal<Claims>(purpose: string, sealed: string): Claims | null
}

export function createSigner(secret: string): Signer {
  const digest = (purpose: string, value: string): string =>
    createHmac("sha256", secret).update(`${purpose}:${value}`).digest("base64url")
  const withDigest = (purpose: string, body: string): string => `${body}.${digest(purpose, body)}`

  return {
    digest,
    seal: (purpose, claims) =>
      withDigest(purpose, Buffer.from(JSON.stringify(claims)).toString("base64url")),
    unseal(purpose, sealed) {
      const [body = ""] = sealed.split(".")
      const [given, genuine] = [Buffer.from(sealed), Buffer.from(withDigest(purpose, body))]
      if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) return null
      return JSON.parse(Buffer.from(body, "base64url").toString())
    },
  }
}
