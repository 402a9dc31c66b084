import { msg } from '@lingui/core/macro'
import {
  mdiBasketCheckOutline, mdiCalendarClockOutline, mdiCashCheck, mdiCashPlus, mdiCloudOffOutline, mdiFlagOutline, mdiIncognito,
  mdiKeyboardOutline, mdiLockOutline, mdiMagnify, mdiPlaylistPlus, mdiReceiptTextCheckOutline, mdiScaleBalance
} from '@mdi/js'

const step = (icon, title, message) => ({ icon, title, message })

/** Three steps for each tab, behind its information button. */
export const TUTORIALS = {
  Home: [
    step(mdiPlaylistPlus, msg`Start with what you owe`, msg`Add each debt once. Home then shows your total, what to pay this payday and when you will be free.`),
    step(mdiCloudOffOutline, msg`No signal needed`, msg`Your records are kept on this phone and sync by themselves when you are back online.`),
    step(mdiLockOutline, msg`Sharing this phone?`, msg`Set a PIN in Settings so that only you can open Ahon.`)
  ],
  Debts: [
    step(mdiPlaylistPlus, msg`Add a debt`, msg`Pick its kind, then answer a few questions about it.`),
    step(mdiCashCheck, msg`Pay in two taps`, msg`Tap Pay, then Save. The amount due is already filled in, and you can undo it.`),
    step(mdiScaleBalance, msg`Keep it true`, msg`Interest is an estimate. When your lender shows another figure, open the debt and match your statement.`)
  ],
  Grocery: [
    step(mdiKeyboardOutline, msg`Type it as you say it`, msg`Try "2 kg bigas 52", paste a list from a chat, or copy your last list.`),
    step(mdiBasketCheckOutline, msg`Tick as you shop`, msg`Enter the price you really paid. The bar shows what is spent and what is left.`),
    step(mdiReceiptTextCheckOutline, msg`Finish the trip`, msg`What you spent goes into your budget. What you did not buy waits for your next trip.`)
  ],
  Budget: [
    step(mdiCashPlus, msg`Add your income`, msg`A budget runs from one payday to the next. Lines that repeat are entered once.`),
    step(mdiCalendarClockOutline, msg`Debts and groceries join in`, msg`The minimums due and your grocery list are counted for you.`),
    step(mdiScaleBalance, msg`See your room`, msg`Room is what is left after savings, expenses and minimums. A shortfall shows in red.`)
  ],
  Forum: [
    step(mdiIncognito, msg`Nobody sees your name`, msg`Members see only your forum name and avatar. Leave out anything that could identify you.`),
    step(mdiMagnify, msg`Search, then ask`, msg`Someone may have been through the same. If not, start a thread.`),
    step(mdiFlagOutline, msg`Keep it safe`, msg`Never send money to a member. Report or block anyone who collects, sells or shames.`)
  ]
}
