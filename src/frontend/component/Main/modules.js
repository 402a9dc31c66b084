import {
  mdiAccountCashOutline, mdiCartOutline, mdiChartBar, mdiChartTimelineVariant, mdiCogOutline, mdiFileDocumentEditOutline,
  mdiForumOutline, mdiGauge, mdiGavel, mdiHomeOutline, mdiLifebuoy, mdiMapMarkerPath, mdiShieldSearch, mdiWalletOutline
} from '@mdi/js'

/** How each part of the app is named and pictured on the bottom bar, in the drawer and on Home's tiles. */
export const MODULES = {
  Home: { label: 'Home', icon: mdiHomeOutline },
  Debts: { label: 'Debts', icon: mdiAccountCashOutline },
  Grocery: { label: 'Grocery', icon: mdiCartOutline },
  Budget: { label: 'Budget', icon: mdiWalletOutline },
  Forum: { label: 'Forum', icon: mdiForumOutline },
  Roadmap: { label: 'Roadmap', icon: mdiMapMarkerPath },
  PayoffProgress: { label: 'Payoff progress', icon: mdiChartTimelineVariant },
  CashFlow: { label: 'Cash flow', icon: mdiChartBar },
  Habits: { label: 'Habit estimate', icon: mdiGauge },
  LoanChecker: { label: 'Loan checker', icon: mdiShieldSearch },
  Documents: { label: 'Documents', icon: mdiFileDocumentEditOutline },
  Help: { label: 'Help', icon: mdiLifebuoy },
  Settings: { label: 'Settings', icon: mdiCogOutline },
  Moderation: { label: 'Moderation', icon: mdiGavel }
}
