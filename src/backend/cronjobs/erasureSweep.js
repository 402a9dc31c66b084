import cron from 'node-cron'
import { logFault } from '../errors.js'
import { eraseDueAccounts } from '../services/erasure.js'

const HOURLY = '0 * * * *'

/** Sweeps now and then hourly. Resolves to the function that stops it. */
export async function startErasureSweep (db) {
  const sweep = () => eraseDueAccounts(db).catch(error => logFault('The erasure sweep', error))
  await sweep()
  // node-cron drops a run that is late, as after a laptop's sleep. This one is worth running late.
  const task = cron.schedule(HOURLY, sweep)
  task.on('execution:missed', sweep)
  return () => task.destroy()
}
