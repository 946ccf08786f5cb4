/** Relative to the project's root, where npm runs every script and test. */
export const LEXICON_FOLDER = "content/dictionary"
export const EXCEPTIONS_FOLDER = `${LEXICON_FOLDER}/exceptions`
