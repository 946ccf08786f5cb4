/** Writes what the type check and the tests need but git does not hold, the routes' types included. */
import { prepareApp } from "./prepare"
import { runExpo } from "./run"

prepareApp()
runExpo(["customize", "tsconfig.json"])
