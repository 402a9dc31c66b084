import cron from 'node-cron'
import { logFault } from '../errors.js'
import { eraseDueAccounts } from '../services/erasure.js'
import { forgetServedSuspensions } from '../services/lastingSuspensions.js'
import { forgetLapsedSignIns } from '../services/signIns.js'

const HOURLY = '0 * * * *'

async function eraseWhatIsDue (db, tokenSecret) {
  await eraseDueAccounts(db, tokenSecret)
  await forgetServedSuspensions(db)
  await forgetLapsedSignIns(db)
}

/** Sweeps now and then hourly. Resolves to the function that stops it. */
export async function startErasureSweep (db, tokenSecret) {
  const sweep = () => eraseWhatIsDue(db, tokenSecret).catch(error => logFault('The erasure sweep', error))
  await sweep()
  // node-cron drops a run that is late, as after a laptop's sleep. This one is worth running late.
  const task = cron.schedule(HOURLY, sweep)
  task.on('execution:missed', sweep)
  return () => task.destroy()
}
