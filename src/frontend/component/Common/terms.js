import { msg } from '@lingui/core/macro'

/** The words of money and planning that the screens keep, each with its meaning in plain words. */
export const TERMS = {
  room: {
    word: msg`Room`,
    meaning: msg`What is left of your pay after savings, expenses and the least you must pay on your debts.`
  },
  capacity: {
    word: msg`Payment capacity`,
    meaning: msg`The most you can pay on debts: your income, less your savings and expenses.`
  },
  shortfall: {
    word: msg`Shortfall`,
    meaning: msg`How much is missing. Your pay does not cover your savings, expenses and debt payments by this much.`
  },
  minimum: {
    word: msg`Minimum payment`,
    meaning: msg`The least that a lender asks for on each due date. Paying less can bring a late charge.`
  },
  cutoff: { word: msg`Cutoff`, meaning: msg`The days from one payday until the day before the next.` },
  balance: { word: msg`Balance`, meaning: msg`All that you still owe on a debt today, with its interest and charges so far.` },
  trueCost: {
    word: msg`True cost`,
    meaning: msg`What a loan really costs each month, with its fees, on the money that reached your hands. Lower is cheaper.`
  },
  habitEstimate: {
    word: msg`Habit estimate`,
    meaning: msg`A number from 0 to 100, worked out from your own records. No lender sees it, and it is not a credit score.`
  },
  snowball: {
    word: msg`Smallest balance first`,
    meaning: msg`Extra money goes to your smallest debt, so you finish one sooner. Then its payment goes to the next.`
  },
  avalanche: {
    word: msg`Highest rate first`,
    meaning: msg`Extra money goes to the debt with the highest interest. This usually costs the least in the end.`
  }
}
