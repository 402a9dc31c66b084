import { isLive } from '../../../shared/records/merge.js'
import { NEVER, readVersions, versionOfField } from '../../../shared/records/versions.js'
import { say } from '../../../shared/words.js'
import { createEmitter, createObservable } from '../observable.js'
import { planChanges } from './changes.js'
import { entriesTakenOver, orphansAfter } from './incoming.js'
import { createMemory } from './memory.js'
import { copyIdOf, reconcile } from './otherTabs.js'
import { UNDO_MS, createOutbox } from './outbox.js'
import { isValueRow, readRow, targetOfKey } from './rows.js'
import { planUndo, takeBackDeletions } from './undo.js'
import { SYNC_VALUES, hasPulledOnce, isCursor, isSeenValue, isSyncValue } from './values.js'
import { createWriteQueue } from './writeQueue.js'

const NO_ROOM = /* i18n */ {
  id: 'records.noRoom',
  message: 'This phone could not store the records. Free some space, then try again.'
}

/**
 * One account's records on this phone. Reads and commits are synchronous in memory; storage follows.
 * `storage` is as platform/accountStorage makes it, and `clock` gives the phone's own time in milliseconds.
 */
export async function openRecordStore ({ storage, newId, clock = Date.now }) {
  const memory = createMemory()
  const values = new Map()
  const changed = createEmitter()
  const committed = createEmitter()
  const status = createObservable({ waiting: 0, parked: 0, setAside: 0, storageRefused: false })
  const queue = createWriteQueue(storage, ({ refused }) => status.update({ storageRefused: refused }))
  const getValue = name => values.get(name)
  const awaitsFirstPull = () => !hasPulledOnce({ getValue })
  const outbox = createOutbox({ memory, clock, awaitsFirstPull, keep, keepFromServer })
  const now = () => clock() + (values.get(SYNC_VALUES.clockOffset) ?? 0)
  const context = { memory, now, newId, editorId, awaitsFirstPull, wasOffered: outbox.wasOffered }

  function announce () {
    status.update({ waiting: memory.unsent.size, parked: memory.parked.size, setAside: memory.setAside.size })
    changed.emit()
  }

  function keep (entries) {
    if (entries.length === 0) return
    entries.forEach(entry => queue.put(entry, copyIdOf(memory.find(entry))))
    memory.put(entries)
    announce()
  }

  function setValue (name, value) {
    if (values.get(name) === value) return
    values.set(name, value)
    queue.put({ name, value })
    changed.emit()
  }

  function editorId () {
    if (!values.has(SYNC_VALUES.editorId)) setValue(SYNC_VALUES.editorId, newId())
    return values.get(SYNC_VALUES.editorId)
  }

  function keepOwn (entries) {
    keep(entries)
    if (entries.length > 0) committed.emit()
  }

  function undo (steps) {
    const { restored, rest } = takeBackDeletions(context, steps)
    keepOwn(restored)
    keepOwn(planChanges(context, planUndo(context, rest)))
  }

  function forgoUndo (steps) {
    outbox.endUndo(entry => steps.some(({ after }) => after.writeId === entry.writeId))
    committed.emit()
  }

  /**
   * Saves one action's changes, all or none. One that deletes is held back whole while it can be undone,
   * so a screen that offers no Undo calls `forgoUndo`.
   */
  function commit (changes) {
    const entries = planChanges(context, changes)
    const steps = entries.map(after => ({ before: memory.find(after), after }))
    const deletes = steps.some(({ before, after }) => after.deleted && isLive(before))
    const heldUntil = clock() + UNDO_MS
    keepOwn(deletes ? entries.map(entry => ({ ...entry, heldUntil })) : entries)
    return { undo: () => undo(steps.splice(0)), forgoUndo: () => forgoUndo(steps.splice(0)) }
  }

  function keepFromServer (entries) {
    keep(entries)
    keepOwn(planChanges(context, orphansAfter(memory, entries).map(orphan => ({ ...orphan, deleted: true }))))
  }

  function adoptFromAnotherTab (writes) {
    const entries = []
    for (const { key, text, replacedCopyId } of writes) {
      const row = readRow(text)
      if (!row) {
        const held = memory.find(targetOfKey(key))
        if (held && copyIdOf(held) === replacedCopyId) forgetAndPullAgain(held)
      } else if (!isValueRow(row)) {
        entries.push(reconcile(memory.find(row), row, replacedCopyId))
      } else if (!isSyncValue(row.name) || isSeenValue(row.name)) {
        // The other values of sync describe what one tab has pulled, so each tab keeps its own.
        values.set(row.name, row.value)
      }
    }
    memory.put(entries)
    announce()
  }

  const pullAgain = () => [...values.keys()].filter(isCursor).forEach(name => setValue(name, undefined))

  function forgetAndPullAgain (entry) {
    memory.forget([entry])
    pullAgain()
  }

  function discard (entry) {
    queue.remove(entry)
    forgetAndPullAgain(entry)
    announce()
  }

  /** Removes the entries that `isChosen` picks from this phone alone, leaving no tombstone. */
  function forget (isChosen) {
    const entries = memory.allEntries().filter(isChosen)
    entries.forEach(queue.remove)
    memory.forget(entries)
    announce()
  }

  /** Merges in records from elsewhere, to be sent as this account's own. It resolves only once they are stored. */
  async function takeOver (records) {
    keepOwn(entriesTakenOver(memory, records))
    await queue.flush()
    if (status.get().storageRefused) throw new Error(say(NO_ROOM))
  }

  /** Takes over all that `former`, another store, holds. */
  function absorb (former) {
    const held = former.contents()
    for (const [name, value] of held.values) if (!isSyncValue(name) && !values.has(name)) setValue(name, value)
    return takeOver(held.entries)
  }

  async function load () {
    const entries = []
    let damagedRows = 0
    const texts = await storage.load()
    texts.forEach(text => {
      const row = readRow(text)
      if (!row) damagedRows += 1
      else if (isValueRow(row)) values.set(row.name, row.value)
      else entries.push(row)
    })
    for (const repeat of memory.fill(entries)) keep([reconcile(memory.find(repeat), repeat)])

    // A damaged row is left where it is, and one pull from the start brings back the server's copy of it.
    if (damagedRows > (values.get(SYNC_VALUES.damagedRows) ?? 0)) pullAgain()
    setValue(SYNC_VALUES.damagedRows, damagedRows || undefined)
    announce()
  }

  const loading = load()
  storage.watch(writes => loading.then(() => adoptFromAnotherTab(writes)))
  await loading

  return {
    list: collection => memory.table(collection).list(),
    get: (collection, id) => memory.table(collection).get(id),
    groups: (collection, field) => memory.table(collection).groups(field),
    wasDeleted: (collection, id) => Boolean(memory.find({ collection, id })?.deleted),
    versionOfField (collection, id, name) {
      const entry = memory.find({ collection, id })
      return entry ? versionOfField(readVersions(entry), name) : NEVER
    },
    isEmpty: memory.isEmpty,
    setAside: () => [...memory.setAside.values()],
    contents: () => ({ entries: memory.allEntries(), values: [...values] }),
    now,
    commit,
    absorb,
    takeOver,
    forget,
    getValue,
    valueNames: () => [...values.keys()],
    setValue,
    subscribe: changed.subscribe,
    status,
    flush: queue.flush,
    close: () => queue.close().then(storage.close),
    outbox: { ...outbox, onCommit: committed.subscribe, discard }
  }
}
