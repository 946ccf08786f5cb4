import { Command } from "commander"

import { Refusal } from "@/core/contract/reasons"
import { addBackupCommands } from "./commands/backup"
import { loadSettingsFile } from "./commands/context"
import { addDictionaryCommands } from "./commands/dictionary"
import { addServingCommands } from "./commands/serving"
import { addStaffCommands } from "./commands/staff"
import { OperatorError } from "./operator-error"

const program = new Command("vietnamese-lessons")
  .description(
    "Runs and manages the school. With DATABASE_URL set, the managing commands work on that real school; without it, on the stopped demo.",
  )
  .option("--settings <file>", "read a real school's settings from a file of NAME=value lines")
  .hook("preAction", async (root, command) => {
    const { settings } = root.opts()
    if (settings)
      await loadSettingsFile(settings, command.name() === "serve" ? "school" : "database")
  })
  .showHelpAfterError()
addServingCommands(program)
addStaffCommands(program)
addDictionaryCommands(program)
addBackupCommands(program)

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error)
  process.exit(1)
})
