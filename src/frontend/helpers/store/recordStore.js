import { createEmitter, createObservable } from '../observable.js'
import { planChanges } from './changes.js'
import { entriesFromPull, entriesFromPush, orphansAfter } from './incoming.js'
import { createMemory } from './memory.js'
import { isNewerFromAnotherTab, isValueRow, readRow, rowKey, withoutMarks } from './rows.js'
import { planUndo } from './undo.js'
import { createWriteQueue } from './writeQueue.js'

/** The values that sync keeps. Each tab has its own in memory, since they describe what that tab has pulled. */
export const SYNC_VALUES = {
  cursor: 'sync.cursor',
  epoch: 'sync.epoch',
  pulledOnce: 'sync.pulledOnce',
  clockOffset: 'sync.clockOffset',
  damagedRows: 'sync.damagedRows'
}

const isSyncValue = name => Object.values(SYNC_VALUES).includes(name)

/**
 * One account's records on this phone. Reads and commits are synchronous in memory; storage follows.
 * `storage` is as platform/accountStorage makes it, and `clock` gives the phone's own time in milliseconds.
 */
export async function openRecordStore ({ storage, newId, clock = Date.now }) {
  const memory = createMemory()
  const values = new Map()
  const changed = createEmitter()
  const committed = createEmitter()
  const status = createObservable({ waiting: 0, parked: 0, storageRefused: false })
  const queue = createWriteQueue(storage, ({ refused }) => status.update({ storageRefused: refused }))
  const now = () => clock() + (values.get(SYNC_VALUES.clockOffset) ?? 0)
  const context = { memory, now, newId }

  function announce () {
    status.update({ waiting: memory.unsent.size, parked: memory.parked.size })
    changed.emit()
  }

  function keep (entries) {
    if (entries.length === 0) return
    entries.forEach(entry => queue.put(entry, memory.find(entry)?.writeId))
    memory.put(entries)
    announce()
  }

  function setValue (name, value) {
    if (values.get(name) === value) return
    values.set(name, value)
    queue.put({ name, value })
    changed.emit()
  }

  function commit (changes) {
    const entries = planChanges(context, changes)
    const steps = entries.map(after => ({ before: memory.find(after), after }))
    keep(entries)
    if (entries.length > 0) committed.emit()
    return { undo: () => { commit(planUndo(context, steps.splice(0))) } }
  }

  function keepFromServer (entries) {
    keep(entries)
    commit(orphansAfter(memory, entries).map(orphan => ({ ...orphan, deleted: true })))
  }

  function adoptFromAnotherTab (writes) {
    const entries = []
    for (const { key, text, replacedWriteId } of writes) {
      const row = readRow(text)
      const held = memory.entries.get(key)
      if (!row) {
        if (held?.writeId === replacedWriteId) forgetAndPullAgain(key)
      } else if (isValueRow(row)) {
        if (!isSyncValue(row.name)) values.set(row.name, row.value)
      } else if (!isNewerFromAnotherTab(held, row, replacedWriteId)) {
        entries.push(row)
      }
    }
    memory.put(entries)
    announce()
  }

  function forgetAndPullAgain (key) {
    memory.forget(key)
    setValue(SYNC_VALUES.cursor, undefined)
  }

  function discard (entry) {
    queue.remove(entry)
    forgetAndPullAgain(rowKey(entry))
    announce()
  }

  async function load () {
    const rows = (await storage.load()).map(readRow)
    const sound = rows.filter(Boolean)
    sound.filter(isValueRow).forEach(({ name, value }) => values.set(name, value))
    memory.put(sound.filter(row => !isValueRow(row)))

    // A damaged row is left where it is, and one pull from the start brings back the server's copy of it.
    const damagedRows = rows.length - sound.length
    if (damagedRows > (values.get(SYNC_VALUES.damagedRows) ?? 0)) setValue(SYNC_VALUES.cursor, undefined)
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
    isEmpty: () => memory.entries.size === 0,
    now,
    commit,
    getValue: name => values.get(name),
    setValue,
    subscribe: changed.subscribe,
    status,
    flush: queue.flush,
    close: () => queue.close().then(storage.close),

    /** What sync and the screen of parked records need. */
    outbox: {
      onCommit: committed.subscribe,
      unsent: () => [...memory.unsent.values()].map(withoutMarks),
      parked: () => [...memory.parked.values()],
      acceptPull: records => keepFromServer(entriesFromPull(memory, records)),
      acceptPush: (pushed, results) => keepFromServer(entriesFromPush(memory, pushed, results)),
      resend: (entries = [...memory.entries.values()]) => keep(entries.map(entry => ({ ...withoutMarks(entry), unsent: true }))),
      discard
    }
  }
}
