import { msg, t } from '@lingui/core/macro'
import { formatDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'

/** Each factor's `name`, what it `needs` while it has no data, and the `reason` for its points. */
export const FACTOR_WORDS = {
  paymentConsistency: {
    name: msg`Payment consistency`,
    needs: msg`This fills in once a due date has passed.`,
    reason: ({ met, passed }) => t`Dues paid on time in the last 6 months: ${met} of ${passed}.`
  },
  budgetCapacity: {
    name: msg`Budget capacity`,
    needs: msg`Add your income and expenses in Budget to fill this in.`,
    reason (facts) {
      const [capacity, minimums, overdue] = [facts.capacity, facts.dues, facts.arrears].map(formatMoney)
      return facts.arrears > 0
        ? t`A month’s income after savings and expenses is ${capacity}, against minimums of ${minimums} and ${overdue} overdue from before.`
        : t`A month’s income after savings and expenses is ${capacity}, against minimums of ${minimums}.`
    }
  },
  balanceProgress: {
    name: msg`Balance progress`,
    needs: msg`Add a debt to fill this in.`,
    reason: ({ percent }) => t`You have paid off ${percent}% of all that you borrowed.`
  },
  savingsBuffer: {
    name: msg`Savings buffer`,
    needs: msg`Add your expenses in Budget to fill this in.`,
    reason (facts) {
      const [saved, expenses] = [facts.saved, facts.expenses].map(formatMoney)
      return t`Your savings lines add up to ${saved} so far, against a month’s expenses of ${expenses}.`
    }
  },
  debtBehavior: {
    name: msg`Debt behavior`,
    needs: msg`Add a debt to fill this in.`,
    reason ({ since, isBorrowedDay }) {
      const day = formatDay(since)
      return isBorrowedDay
        ? t`Your newest debt was borrowed on ${day}. This bar fills over 90 days with no new one.`
        : t`Your newest debt was added on ${day}. This bar fills over 90 days with no new one.`
    }
  }
}
