// Plain SQL for the forum, whose queries are assembled from parts for each request. Building them
// with Drizzle would cost more than running them.

class Statement {
  constructor (strings, values) {
    this.strings = strings
    this.values = values
  }

  /** Its text with numbered placeholders, adding their values to `params`. */
  render (params) {
    let text = this.strings[0]
    this.values.forEach((value, index) => {
      text += value instanceof Statement ? value.render(params) : `$${params.push(value ?? null)}`
      text += this.strings[index + 1]
    })
    return text
  }
}

/** Every `${value}` is sent as a parameter, unless it is itself an sql`` fragment. */
export const sql = (strings, ...values) => new Statement(strings, values)

/** The fragment if the condition holds, else nothing. */
export const when = (condition, fragment) => (condition ? fragment : sql``)

export const joinSql = (fragments, separator) => fragments.reduce((joined, fragment) => sql`${joined} ${separator} ${fragment}`)

/** A constant written into the text. PostgreSQL plans a query anew each time if its limit is a parameter. */
export const literal = number => new Statement([String(Math.trunc(number))], [])

export const isEmbedded = db => 'exec' in db.$client

const statementNames = new Map()

function nameOf (text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`)
  return statementNames.get(text)
}

/** Runs a statement, planned once a connection. Pass `replan` where the best plan depends on the values. */
export async function rowsOf (db, statement, { replan = false } = {}) {
  const values = []
  const text = statement.render(values)
  const query = replan || isEmbedded(db) ? text : { text, name: nameOf(text) }
  return (await db.$client.query(query, values)).rows
}

export const rowOf = async (db, statement, options) => (await rowsOf(db, statement, options))[0]

export async function run (db, statement) {
  await rowsOf(db, statement)
}

/** Calls `work(tx)` in a transaction. `tx` stands for `db` in the functions above. */
export async function inTransaction (db, work) {
  if (isEmbedded(db)) return db.$client.transaction($client => work({ $client }))
  const $client = await db.$client.connect()
  try {
    await $client.query('begin')
    const result = await work({ $client })
    await $client.query('commit')
    $client.release()
    return result
  } catch (error) {
    // A connection that cannot roll back is broken, and releasing it with the error discards it.
    await $client.query('rollback').then(() => $client.release(), $client.release)
    throw error
  }
}

export const isDuplicate = error => error.code === '23505'
