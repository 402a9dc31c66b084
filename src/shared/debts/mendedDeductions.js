// Terms that are mended in the past can assume a deduction from pay that the borrower has already recorded by hand.
import { dueChange, entryChange } from './changes.js'
import { debtAfter } from './debt.js'
import { asDeduction, deductionLike } from './paying.js'
import { termsOn } from './terms.js'

/**
 * Keeps the dues that `debt` had payments for, while the `formerRecord` assumed no deductions, from being counted as
 * deducted as well. A payment replaces the deduction of the due that it names. It can name only one, so several that
 * it paid are marked as not deducted.
 */
export function paidDueChanges (debt, formerRecord, now) {
  const changes = []
  for (const { record, covers } of debt.payments.filter(({ day }) => !termsOn(formerRecord, day).fromPay)) {
    const fallen = covers.dues.filter(({ coming }) => !coming).map(({ day }) => debt.fallenDues.get(day))
    if (!record || fallen.length === 0) continue
    if (covers.dues.length > 1 || record.extra) {
      changes.push(...fallen.map(({ slot }) => dueChange(debt, slot, { notDeducted: true })))
    } else if (record.dueOn !== fallen[0].day) {
      changes.push(entryChange(debt, 'payments', { id: record.id, dueOn: fallen[0].day }, now))
    }
  }
  return changes
}

/** It found nothing to pay, and the borrower did not say what it was for. */
const wasTakenAsOnTop = ({ record, covers, balance }) => record && !record.dueOn && !record.extra && !record.paidBy &&
  balance !== 0 && covers.lateCharges === 0 && covers.dues.every(({ coming }) => coming)

/** Makes a deduction of each payment that would have been taken for one, had the `mended` terms been typed at first. */
export function notedDeductionChanges (mended, now) {
  const changes = []
  let debt = mended
  for (const { record } of mended.payments.filter(wasTakenAsOnTop)) {
    const deduction = deductionLike(record, debt)
    if (!deduction) continue
    changes.push(entryChange(debt, 'payments', asDeduction(debt, record, deduction), now))
    debt = debtAfter(mended, changes)
  }
  return changes
}
