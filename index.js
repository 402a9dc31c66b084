import { registerRootComponent } from 'expo'
import App from './App.jsx'
import { startCrashReports } from './src/frontend/platform/crashReports'
import { holdReminderTaps } from './src/frontend/platform/notifications'

startCrashReports()
holdReminderTaps()
registerRootComponent(App)
