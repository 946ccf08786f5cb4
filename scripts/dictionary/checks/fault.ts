export interface Fault {
  cause: string
  /** The line of an exception list that accepts it, where the check itself can be wrong. */
  exception?: string
}
