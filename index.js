import { registerRootComponent } from 'expo'
import App from './App.jsx'
import { startCrashReports } from './src/frontend/platform/crashReports'
import { keepAppOffline } from './src/frontend/platform/offlineApp'

startCrashReports()
keepAppOffline()
registerRootComponent(App)
