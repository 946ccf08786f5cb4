import { SECOND } from "@/core/time/local-time"
import { deviceStorage } from "@/lib/storage/device-storage"

const KEY = "clock-offset"
let offset = deviceStorage.read<number>(KEY) ?? 0

/** The server's time, which decides every limit, whatever the device's clock says. */
export function schoolNow(): number {
  return Date.now() + offset
}

/** The server read its clock between `sentAt` and now, so only a reading outside that is news. */
export function correctClock(serverTime: number, sentAt: number): void {
  if (serverTime > sentAt + offset - SECOND && serverTime < schoolNow() + SECOND) return
  offset = serverTime - Date.now()
  deviceStorage.write(KEY, offset)
}
