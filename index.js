import { registerRootComponent } from 'expo'
import App from './App.jsx'
import { startCrashReports } from './src/frontend/platform/crashReports'
import { holdReminderTaps } from './src/frontend/platform/notifications'
import { keepAppOffline } from './src/frontend/platform/offlineApp'

startCrashReports()
keepAppOffline()
holdReminderTaps()
registerRootComponent(App)
