import { msg } from '@lingui/core/macro'
import {
  mdiAccountCashOutline, mdiCartOutline, mdiChartBar, mdiChartTimelineVariant, mdiCogOutline, mdiFileDocumentEditOutline,
  mdiForumOutline, mdiGauge, mdiGavel, mdiHomeOutline, mdiLifebuoy, mdiMapMarkerPath, mdiShieldSearch, mdiWalletOutline
} from '@mdi/js'

/** How each part of the app is named and pictured on the bottom bar, in the drawer and on Home's tiles. */
export const MODULES = {
  Home: { label: msg`Home`, icon: mdiHomeOutline },
  Debts: { label: msg`Debts`, icon: mdiAccountCashOutline },
  Grocery: { label: msg`Grocery`, icon: mdiCartOutline },
  Budget: { label: msg`Budget`, icon: mdiWalletOutline },
  Forum: { label: msg`Forum`, icon: mdiForumOutline },
  Roadmap: { label: msg`Roadmap`, icon: mdiMapMarkerPath },
  PayoffProgress: { label: msg`Payoff progress`, icon: mdiChartTimelineVariant },
  CashFlow: { label: msg`Cash flow`, icon: mdiChartBar },
  Habits: { label: msg`Habit estimate`, icon: mdiGauge },
  LoanChecker: { label: msg`Loan checker`, icon: mdiShieldSearch },
  Documents: { label: msg`Documents`, icon: mdiFileDocumentEditOutline },
  Help: { label: msg`Help`, icon: mdiLifebuoy },
  Settings: { label: msg`Settings`, icon: mdiCogOutline },
  Moderation: { label: msg`Moderation`, icon: mdiGavel }
}
