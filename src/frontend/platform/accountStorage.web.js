import { deleteDB, openDB } from 'idb'

const ROWS = 'rows'

/**
 * Applies one write unless it yields to the stored row, and resolves to whether it did. Yielding is rare, so the
 * write goes out with the read, and is put back within the same transaction if need be.
 */
async function apply (rows, { key, text, yieldsTo }) {
  const [stored] = await Promise.all([yieldsTo && rows.get(key), text === null ? rows.delete(key) : rows.put(text, key)])
  if (!stored || !yieldsTo(stored)) return true
  await rows.put(stored, key)
  return false
}

/** One account's rows of text in a database of its own, which every tab shares and hears about. */
export function openAccountStorage (accountKey) {
  const channel = new BroadcastChannel(accountKey)
  const opening = openDB(accountKey, 1, {
    upgrade: database => database.createObjectStore(ROWS),
    // Another tab is erasing the account, and waits for this one to let go.
    blocking: (_, __, event) => event.target.close()
  })

  return {
    load: async () => (await opening).getAll(ROWS),

    async write (writes) {
      const transaction = (await opening).transaction(ROWS, 'readwrite')
      const applying = Promise.all(writes.map(write => apply(transaction.store, write)))
      // With nothing to read back, the browser need not wait for the page to finish drawing.
      if (!writes.some(({ yieldsTo }) => yieldsTo)) transaction.commit()
      const [applied] = await Promise.all([applying, transaction.done])
      channel.postMessage(writes.filter((_, index) => applied[index]).map(({ yieldsTo, ...write }) => write))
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
