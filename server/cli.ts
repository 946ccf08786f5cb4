import { Command } from "commander"
import * as z from "zod"

import { Refusal } from "@/core/contract/reasons"
import { addServingCommands } from "./commands/serving"
import { addStaffCommands } from "./commands/staff"
import { OperatorError } from "./operator-error"

const program = new Command("vietnamese-lessons")
  .description(
    "Runs and manages the school. With DATABASE_URL set, the managing commands work on that real school; without it, on the stopped demo.",
  )
  .showHelpAfterError()
addServingCommands(program)
addStaffCommands(program)

program.parseAsync().catch((error: unknown) => {
  if (error instanceof z.ZodError) console.error(z.prettifyError(error))
  else if (error instanceof OperatorError || error instanceof Refusal) console.error(error.message)
  else console.error(error)
  process.exit(1)
})
