import { EventEmitter, once } from "node:events"
import { buffer } from "node:stream/consumers"
import PostalMime from "postal-mime"
import { SMTPServer } from "smtp-server"

import { freePort, LOOPBACK } from "./programs"

const PASSWORD = "mail-password"

/** An SMTP server that wants a password, and delivers nothing further. */
export async function startMailbox() {
  const arrivals = new EventEmitter()
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onAuth({ password }, _session, done) {
      await mailbox.held
      done(null, password === PASSWORD ? { user: "school" } : {})
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("bounce") ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const letter = await PostalMime.parse(await buffer(stream))
      for (const { address } of envelope.rcptTo) arrivals.emit(address, letter)
      done()
    },
  })
  // A server that is killed resets its connection.
  server.on("error", () => {})
  const port = await freePort()
  await once(server.listen(port, LOOPBACK), "listening")

  const mailbox = {
    url: `smtp://school:${PASSWORD}@${LOOPBACK}:${port}`,
    /** While this is pending, senders are kept waiting. */
    held: Promise.resolve() as Promise<unknown>,
    nextLetter: async (address: string) =>
      (await once(arrivals, address, { signal: AbortSignal.timeout(60_000) }))[0],
    stop: () => new Promise<void>((closed) => server.close(closed)),
  }
  return mailbox
}
