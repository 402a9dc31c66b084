import { setImmediate as nextTurn } from 'node:timers/promises'
import { cached } from '../../shared/cached.js'

/**
 * A read whose query is shared by requests that arrive together, since starting a short query costs more than running
 * it. The query starts after they all arrived and nothing is kept, so no answer is stale.
 *
 * The result is called as `read(db, asker, common)`. Calls with an equal `common` become one of
 * `readAll(db, askers, common)`, which gives an answer for each asker, in order.
 */
export function sharedRead (readAll, mostAskers = Infinity) {
  const waitingIn = cached(() => new Map())

  function startGroup (db, key, common) {
    const askers = []
    const answers = nextTurn().then(() => {
      waitingIn(db).delete(key)
      return readAll(db, askers, common)
    })
    waitingIn(db).set(key, { askers, answers })
    return { askers, answers }
  }

  return async function read (db, asker, common) {
    const key = JSON.stringify(common)
    const waiting = waitingIn(db).get(key)
    const { askers, answers } = waiting?.askers.length < mostAskers ? waiting : startGroup(db, key, common)
    const place = askers.push(asker) - 1
    return (await answers)[place]
  }
}
