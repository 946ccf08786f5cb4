import { Command } from "commander"

import { Refusal } from "@/core/contract/reasons"
import { addDictionaryCommands } from "./commands/dictionary"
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
addDictionaryCommands(program)

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error)
  process.exit(1)
})
