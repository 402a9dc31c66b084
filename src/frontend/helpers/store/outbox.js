// The side of the store that faces the server: what waits to be sent, and what the answers do.
import { entriesFromPull, entriesFromPush } from './incoming.js'
import { asResent, withoutMarks } from './rows.js'

/** How long a deletion waits to be sent: a little longer than Undo is offered. */
export const UNDO_MS = 10_000

const everyEntry = () => true

/** `keep(entries)` and `keepFromServer(entries)` put entries in the store. `clock` is the phone's own. */
export function createOutbox ({ memory, clock, awaitsFirstPull, keep, keepFromServer }) {
  const offeredDeletions = new Set()
  const unsentEntries = () => [...memory.unsent.values()]

  function msHeld ({ heldUntil = 0 }, time) {
    const left = heldUntil - time
    // More than the whole wait means that the clock was set back.
    return left > 0 && left <= UNDO_MS ? left : 0
  }

  return {
    unsent: () => unsentEntries().map(withoutMarks),
    parked: () => [...memory.parked.values()],

    /** The unsent entries that can no longer be undone, and need not meet the account's own copy first. */
    due () {
      const time = clock()
      return unsentEntries().filter(entry => msHeld(entry, time) === 0 && !(entry.blind && awaitsFirstPull()))
    },

    /** How long until something can be sent, or Infinity with nothing waiting. */
    msUntilDue () {
      const time = clock()
      return unsentEntries().reduce((least, entry) => Math.min(least, msHeld(entry, time)), Infinity)
    },

    /** Lets the held entries that `isChosen` picks, or all, go with the next sync. */
    endUndo (isChosen = everyEntry) {
      const held = unsentEntries().filter(entry => entry.heldUntil && isChosen(entry))
      keep(held.map(({ heldUntil, ...entry }) => entry))
    },

    /** The records to push for `entries`. From now on the server may have them, whether or not it answers. */
    offer (entries) {
      for (const { deleted, writeId } of entries) if (deleted) offeredDeletions.add(writeId)
      return entries.map(withoutMarks)
    },
    wasOffered: ({ writeId }) => offeredDeletions.has(writeId),

    acceptPull: records => keepFromServer(entriesFromPull(memory, records)),
    acceptPush: (pushed, results) => keepFromServer(entriesFromPush(memory, pushed, results)),

    /** Marks the entries that `isChosen` picks, or all, to be sent again. */
    resend: (isChosen = everyEntry) => keep(memory.allEntries().filter(isChosen).map(asResent))
  }
}
