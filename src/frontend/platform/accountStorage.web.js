import { deleteDB, openDB } from 'idb'

const ROWS = 'rows'

/**
 * Applies one write, and resolves to it as it was stored. It seldom meets another tab's unseen edit, so it goes out
 * with the read, and is corrected within the same transaction if need be.
 */
async function apply (rows, { textOver, ...write }) {
  const { key, text } = write
  const [stored] = await Promise.all([textOver && rows.get(key), text === null ? rows.delete(key) : rows.put(text, key)])
  const kept = stored ? textOver(stored) : text
  if (kept !== text) await rows.put(kept, key)
  return { ...write, text: kept }
}

/** One account's rows of text in a database of its own, which every tab shares and hears about. */
export function openAccountStorage (accountKey) {
  // Otherwise a browser that is short of space may clear the only copy of unsent changes. It is free to say no.
  navigator.storage?.persist?.().catch(() => {})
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
      if (!writes.some(({ textOver }) => textOver)) transaction.commit()
      const [applied] = await Promise.all([applying, transaction.done])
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
