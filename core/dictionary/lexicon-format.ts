/** Reads and writes the text format that content/dictionary/README.md describes. */
import {
  FieldError,
  formatGlosses,
  oneOf,
  parseGlosses,
  parseLevel,
  parseOrigin,
  parsePartOfSpeech,
  parseTopics,
  required,
  splitList,
} from "./entry-fields"
import { type LexiconEntry, type LexiconSense, REGIONS, REGISTERS } from "./schema"

const LIST_LINES = ["also", "related", "opposite"] as const
const TEXT_LINES = { note: "note", "false friend": "false_friend" } as const
const MARKS = ["cl", ...REGIONS, ...REGISTERS] as const

function fieldsOf(line: string): string[] {
  return line.split("|").map((field) => field.trim())
}

function parseHead(line: string): LexiconEntry {
  const [head = "", level = "", topics, origin = "", ...extra] = fieldsOf(line)
  const [, id, vi] = /^@([a-z]\d[a-z\d]*)\s+(.+)$/.exec(head) ?? []
  if (!id || !vi || topics === undefined || extra.length > 0) {
    throw new FieldError('a head line is "@ID HEADWORD | LEVEL | TOPICS | KANJI"')
  }
  return {
    id,
    vi,
    level: parseLevel(level),
    topics: parseTopics(splitList(topics, ",")),
    origin: parseOrigin(origin, vi),
    senses: [],
    also: [],
    related: [],
    opposite: [],
    note: null,
    false_friend: null,
  }
}

function parseSense(line: string): LexiconSense {
  const fields = fieldsOf(line.slice(1))
  if (fields.length !== 4) {
    throw new FieldError('a sense is "- PART OF SPEECH, MARKS | GLOSSES | EXAMPLE | TRANSLATION"')
  }
  const [grammar = "", glosses = "", example = "", translation = ""] = fields
  const [partOfSpeech = "", ...marks] = splitList(grammar, ",")
  const sense: LexiconSense = {
    part_of_speech: parsePartOfSpeech(partOfSpeech),
    glosses: parseGlosses(glosses),
    example_vi: required(example, "example"),
    example_ja: required(translation, "translation"),
    classifiers: [],
    region: null,
    counterparts: [],
    registers: [],
  }
  for (const text of marks) {
    const [name = "", value = ""] = splitList(text, "=")
    const mark = oneOf(name, MARKS, "mark")
    if (mark === "cl") sense.classifiers.push(...splitList(required(value, "classifier"), "/"))
    else if (mark === "north" || mark === "south") {
      sense.region = mark
      sense.counterparts = splitList(value, "/")
    } else sense.registers.push(mark)
  }
  return sense
}

function addLine(entry: LexiconEntry, line: string): void {
  if (line.startsWith("-")) {
    entry.senses.push(parseSense(line))
    return
  }
  const [, name = line, value = ""] = /^([^:]+):\s*(.*)$/.exec(line) ?? []
  const label = oneOf(name, [...LIST_LINES, "note", "false friend"] as const, "line label")
  if (label === "note" || label === "false friend") {
    const field = TEXT_LINES[label]
    entry[field] = (entry[field] ?? "") + required(value, label)
  } else entry[label].push(...splitList(value, ","))
}

/** Throws one error that names the line and cause of every fault. */
export function parseLexicon(text: string): LexiconEntry[] {
  const entries: LexiconEntry[] = []
  const faults: string[] = []
  const lines = text.normalize("NFC").split(/\r\n?|\n/)
  let open: { entry?: LexiconEntry; line: number; faultsBefore: number } | undefined

  function close(): void {
    if (!open?.entry || faults.length > open.faultsBefore) return
    if (open.entry.senses.length > 0) entries.push(open.entry)
    else faults.push(`line ${open.line}: "${open.entry.vi}" has no sense`)
  }

  lines.forEach((raw, index) => {
    const line = raw.trim()
    if (!line) return
    try {
      if (line.startsWith("@")) {
        close()
        open = { line: index + 1, faultsBefore: faults.length }
        open.entry = parseHead(line)
      } else if (!open)
        throw new FieldError("an entry begins with a head line, which starts with @")
      else if (open.entry) addLine(open.entry, line)
    } catch (error) {
      if (!(error instanceof FieldError)) throw error
      faults.push(`line ${index + 1}: ${error.message}`)
    }
  })
  close()
  if (faults.length > 0) throw new Error(faults.join("\n"))
  return entries
}

function formatSense(sense: LexiconSense): string {
  const grammar: string[] = [sense.part_of_speech]
  if (sense.classifiers.length > 0) grammar.push(`cl=${sense.classifiers.join("/")}`)
  if (sense.region) {
    const counterparts = sense.counterparts.join("/")
    grammar.push(counterparts ? `${sense.region}=${counterparts}` : sense.region)
  }
  const marks = [...grammar, ...sense.registers].join(", ")
  return `- ${[marks, formatGlosses(sense.glosses), sense.example_vi, sense.example_ja].join(" | ")}`
}

/** The entry's lines, with no line break after the last. */
export function formatEntry(entry: LexiconEntry): string {
  const head = [`@${entry.id} ${entry.vi}`, entry.level, entry.topics.join(", ")]
  if (entry.origin) head.push(entry.origin)
  const lines = [head.join(" | "), ...entry.senses.map(formatSense)]
  for (const label of LIST_LINES) {
    if (entry[label].length > 0) lines.push(`${label}: ${entry[label].join(", ")}`)
  }
  for (const [label, field] of Object.entries(TEXT_LINES)) {
    if (entry[field]) lines.push(`${label}: ${entry[field]}`)
  }
  return lines.join("\n")
}
