export class Refused extends Error {
  reason: string

  constructor(status: number | "socket", { reason, message }: Record<string, string>) {
    super(`${status} ${reason}: ${message}`)
    this.reason = reason
  }
}

/** A request gives the reply's body, or throws "STATUS reason: message". */
export function requestsTo(server: { url: string }, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData)
    const reply = await fetch(server.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
    })
    if (!reply.ok) throw new Refused(reply.status, await reply.json())
    const isPicture = reply.headers.get("content-type") === "image/jpeg"
    return isPicture ? Buffer.from(await reply.arrayBuffer()) : reply.json()
  }

  return {
    token,
    send,
    get: (path: string) => send("GET", path),
    post: (path: string, body: unknown = {}, headers = {}) => send("POST", path, body, headers),
    put: (path: string, body: unknown = {}) => send("PUT", path, body),
    patch: (path: string, body: unknown) => send("PATCH", path, body),
    delete: (path: string) => send("DELETE", path),
    async upload(bytes: Buffer): Promise<string> {
      const form = new FormData()
      form.set("photo", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg")
      return (await send("POST", "/photos", form)).photo_url
    },
  }
}
