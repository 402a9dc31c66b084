// Each request to IndexedDB costs the page far more than its text does. So records that arrive from the server in bulk
// are stored many to a value, as a bundle of `[key, text]`. A row leaves its bundle when it is next written.
import { deleteDB, openDB } from 'idb'
import { groupBy } from '../../shared/groups.js'
import { newId } from './ids'

const ROWS = 'rows'
const ROWS_A_BUNDLE = 100
const FEWEST_ROWS_TO_BUNDLE = 20

/**
 * Applies one write, and resolves to it as it was stored. It seldom meets another tab's unseen edit, so it goes out
 * with the read, and is corrected within the same transaction if need be.
 */
async function apply (rows, { key, text, replacedCopyId, textOver }) {
  const [stored] = await Promise.all([textOver && rows.get(key), text === null ? rows.delete(key) : rows.put(text, key)])
  const kept = stored ? textOver(stored) : text
  if (kept !== text) await rows.put(kept, key)
  return { key, text: kept, replacedCopyId }
}

async function applyAsBundle (rows, writes) {
  const bundleKey = `bundle:${newId()}`
  await rows.put({ bundleKey, pairs: writes.map(({ key, text }) => [key, text]) }, bundleKey)
  return writes.map(({ key, text }) => ({ key, text, bundleKey }))
}

async function takeFromBundle (rows, bundleKey, writes) {
  const keys = new Set(writes.map(({ key }) => key))
  const pairs = (await rows.get(bundleKey))?.pairs.filter(([key]) => !keys.has(key)) ?? []
  await (pairs.length > 0 ? rows.put({ bundleKey, pairs }, bundleKey) : rows.delete(bundleKey))
  return []
}

function splitIntoBundles (writes) {
  const fetched = writes.filter(write => write.isFetched)
  if (fetched.length < FEWEST_ROWS_TO_BUNDLE) return { bundles: [], singles: writes }
  const bundles = []
  while (fetched.length > 0) bundles.push(fetched.splice(0, ROWS_A_BUNDLE))
  return { bundles, singles: writes.filter(write => !write.isFetched) }
}

/**
 * One account's rows of text in a database of its own, which every tab shares and hears about.
 * If a tab missed the news, `load` may give a record twice.
 */
export function openAccountStorage (accountKey) {
  // Otherwise a browser that is short of space may clear the only copy of unsent changes. It is free to say no.
  navigator.storage?.persist?.().catch(() => {})
  const channel = new BroadcastChannel(accountKey)
  const opening = openDB(accountKey, 1, {
    upgrade: database => database.createObjectStore(ROWS),
    // Another tab is erasing the account, and waits for this one to let go.
    blocking: (_, __, event) => event.target.close()
  })

  const bundleKeyByRow = new Map()
  function noteBundles (applied) {
    for (const { key, bundleKey } of applied) {
      if (bundleKey) bundleKeyByRow.set(key, bundleKey)
      else bundleKeyByRow.delete(key)
    }
  }
  channel.addEventListener('message', ({ data }) => noteBundles(data))

  return {
    async load () {
      const stored = await (await opening).getAll(ROWS)
      const bundled = []
      for (const { bundleKey, pairs } of stored.filter(value => value?.pairs)) {
        for (const [key, text] of pairs) {
          bundleKeyByRow.set(key, bundleKey)
          bundled.push(text)
        }
      }
      return bundled.concat(stored.filter(value => !value?.pairs))
    },

    async write (writes) {
      const { bundles, singles } = splitIntoBundles(writes)
      const leaving = groupBy(writes.filter(({ key }) => bundleKeyByRow.has(key)), ({ key }) => bundleKeyByRow.get(key))
      const transaction = (await opening).transaction(ROWS, 'readwrite')
      const rows = transaction.store
      const applying = Promise.all([
        ...Array.from(leaving, ([bundleKey, leavers]) => takeFromBundle(rows, bundleKey, leavers)),
        ...bundles.map(bundle => applyAsBundle(rows, bundle)),
        ...singles.map(write => apply(rows, write))
      ])
      // With nothing to read back, the browser need not wait for the page to finish drawing.
      if (leaving.size === 0 && !singles.some(({ textOver }) => textOver)) transaction.commit()
      const applied = (await Promise.all([applying, transaction.done]))[0].flat()
      noteBundles(applied)
      channel.postMessage(applied)
    },

    erase: () => deleteDB(accountKey),
    watch: listener => channel.addEventListener('message', ({ data }) => listener(data)),
    exclusively: task => navigator.locks.request(accountKey, task),

    close () {
      channel.close()
      opening.then(database => database.close(), () => {})
    }
  }
}
