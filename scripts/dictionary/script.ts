/** Relative to the project's root, where npm runs every script and test. */
export const LEXICON_FOLDER = "content/dictionary"

/** A fault in the input is the user's to mend, so it is shown without a stack trace. */
export function run(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  })
}
