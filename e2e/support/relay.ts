import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { findProgram, freePort, knock, LOOPBACK, startProgram } from "@/faults/support/programs"

/** coturn on the sample configuration, changed so that it can reach loopback and nothing else. */
export async function startRelay(secret: string) {
  const turnserver = findProgram("turnserver", "coturn")
  const [folder, port] = [mkdtempSync(join(tmpdir(), "school-relay-")), await freePort()]
  const sample = readFileSync("deploy/turnserver.conf", "utf8")
    .replace("#static-auth-secret=", `static-auth-secret=${secret}`)
    .replace(/^listening-port=.*/m, `listening-port=${port}`)
  const confined = [
    ...["listening-ip", "relay-ip", "allowed-peer-ip"].map((name) => `${name}=${LOOPBACK}`),
    "denied-peer-ip=0.0.0.0-255.255.255.255",
    "allow-loopback-peers",
    "no-tls",
    `pidfile=${join(folder, "pid")}`,
    `userdb=${join(folder, "users")}`,
  ]
  const configuration = join(folder, "turnserver.conf")
  writeFileSync(configuration, [sample, ...confined, ""].join("\n"))

  const program = await startProgram([turnserver, "-c", configuration], {}, () => knock(port))
  return {
    ...program,
    urls: `turn:${LOOPBACK}:${port},turn:${LOOPBACK}:${port}?transport=tcp`,
    async remove() {
      await program.stop("SIGKILL")
      rmSync(folder, { recursive: true })
    },
  }
}

/** An init script: a network that allows no direct call, and reaches the relay by one protocol. */
export function allowOnlyRelay(protocol: "udp" | "tcp") {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      const iceServers = configuration.iceServers.map((server) => ({
        ...server,
        urls: server.urls.filter((url) => url.endsWith("=tcp") === (protocol === "tcp")),
      }))
      super({ ...configuration, iceServers, iceTransportPolicy: "relay" })
    }
  }
}

/** How a window's newest call leaves it, such as "relay tcp". */
export function routeOf({ page }) {
  return page.evaluate(async () => {
    const stats = await window.calls.at(-1).getStats()
    const transport = [...stats.values()].find(({ type }) => type === "transport")
    const local = stats.get(stats.get(transport.selectedCandidatePairId).localCandidateId)
    return `${local.candidateType} ${local.relayProtocol}`
  })
}
