import { spawnSync } from "node:child_process"

/** Runs Node in the foreground, and ends this process too if that fails. */
export function runNode(args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, args, {
    stdio: "inherit",
    env: { ...process.env, ...env },
  })
  if (status !== 0) process.exit(status ?? 1)
}

export function runExpo(args: string[], env: Record<string, string> = {}): void {
  runNode(["node_modules/expo/bin/cli", ...args], {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    ...env,
  })
}
