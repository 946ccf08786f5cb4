interface Credentials {
  token: string | null
  /** Called when the server no longer accepts the token. */
  onRevoked(): void
}

/** Set by the session store, and read by the HTTP client and the socket. */
export const credentials: Credentials = { token: null, onRevoked() {} }
