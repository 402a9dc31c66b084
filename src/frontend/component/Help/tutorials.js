import {
  mdiBasketCheckOutline, mdiCalendarClockOutline, mdiCashCheck, mdiCashPlus, mdiCloudOffOutline, mdiFlagOutline, mdiIncognito,
  mdiKeyboardOutline, mdiLockOutline, mdiMagnify, mdiPlaylistPlus, mdiReceiptTextCheckOutline, mdiScaleBalance
} from '@mdi/js'

const step = (icon, title, message) => ({ icon, title, message })

/** Three steps for each tab, behind its information button. */
export const TUTORIALS = {
  Home: [
    step(mdiPlaylistPlus, 'Start with what you owe', 'Add each debt once. Home then shows your total, what is due next and when you will be free.'),
    step(mdiCloudOffOutline, 'No signal needed', 'Your records are kept on this phone and sync by themselves when you are back online.'),
    step(mdiLockOutline, 'Sharing this phone?', 'Set a PIN in Settings so that only you can open Ahon.')
  ],
  Debts: [
    step(mdiPlaylistPlus, 'Add a debt', 'Pick its kind, then copy the balance and due date from your lender.'),
    step(mdiCashCheck, 'Pay in two taps', 'Tap Pay, then Save. The amount due is already filled in, and you can undo it.'),
    step(mdiScaleBalance, 'Keep it true', 'Interest is an estimate. When your lender shows another figure, open the debt and match your statement.')
  ],
  Grocery: [
    step(mdiKeyboardOutline, 'Type it as you say it', 'Try "2 kg bigas 52", paste a list from a chat, or copy your last list.'),
    step(mdiBasketCheckOutline, 'Tick as you shop', 'Enter the price you really paid. The bar shows what is spent and what is left.'),
    step(mdiReceiptTextCheckOutline, 'Finish the trip', 'Carry over what you did not buy. The total goes into your budget by itself.')
  ],
  Budget: [
    step(mdiCashPlus, 'Add your income', 'A budget runs from one payday to the next. Lines that repeat are entered once.'),
    step(mdiCalendarClockOutline, 'Debts and groceries join in', 'The minimums due and your grocery list are counted for you.'),
    step(mdiScaleBalance, 'See your room', 'Room is what is left after savings, expenses and minimums. A shortfall shows in red.')
  ],
  Forum: [
    step(mdiIncognito, 'Nobody sees your name', 'Members see only your forum name and avatar. Leave out anything that could identify you.'),
    step(mdiMagnify, 'Search, then ask', 'Someone may have been through the same. If not, start a thread.'),
    step(mdiFlagOutline, 'Keep it safe', 'Never send money to a member. Report or block anyone who collects, sells or shames.')
  ]
}
