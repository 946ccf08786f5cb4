import { SECOND } from "@/core/time/local-time"
import { cancelOrphanedLessons, eraseClosedAccounts } from "@/server/accounts/departure"
import { settleLessons } from "@/server/bookings/end-lesson"
import { openSampleSlots } from "@/server/demo/sample-slots"
import { refreshLexicon } from "@/server/dictionary/lexicon"
import { expireTickets } from "@/server/paying/ledger"
import { expirePlans } from "@/server/paying/plans"
import type { School } from "@/server/school"
import { sweepSockets } from "@/server/sockets/sweep"
import { beat } from "./heartbeat"
import { dropLeftovers } from "./tidy"

const INTERVAL = 5 * SECOND

/** Every server runs them all. Each is safe to repeat, and to run on two servers at once. */
const JOBS = {
  cancelOrphanedLessons,
  settleLessons,
  expireTickets,
  expirePlans,
  eraseClosedAccounts,
  dropLeftovers,
  refreshLexicon,
  sweepSockets,
  openSampleSlots,
}

const rounds = new WeakMap<School, Promise<unknown>>()

async function runRound(school: School): Promise<void> {
  // First, and not caught: no lesson may settle before an outage is on record.
  await beat(school)
  for (const [job, run] of Object.entries(JOBS)) {
    await run(school).catch((err) => school.log.error({ err, job }, "job failed"))
  }
}

/** Runs every job once, after any round under way and after `first`. */
export function runJobs(school: School, first?: () => Promise<void>): Promise<void> {
  const round = Promise.resolve(rounds.get(school))
    .then(first)
    .then(() => runRound(school))
  rounds.set(
    school,
    round.catch(() => {}),
  )
  return round
}

/** Runs the jobs now and every few seconds. Returns what stops them. */
export async function startJobs(school: School): Promise<() => Promise<void>> {
  await runJobs(school)
  const underWay = new Map<typeof beat, Promise<unknown>>()
  const timer = setInterval(() => {
    // A long round is no outage, so the heart beats on beside it.
    const work = [runJobs, beat].find((task) => !underWay.has(task))
    if (!work) return
    const done = work(school).catch((err) => school.log.error({ err }, "jobs skipped"))
    underWay.set(
      work,
      done.finally(() => underWay.delete(work)),
    )
  }, INTERVAL)
  return async () => {
    clearInterval(timer)
    await Promise.all([rounds.get(school), ...underWay.values()])
  }
}
