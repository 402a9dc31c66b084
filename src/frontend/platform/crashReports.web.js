// Bugsnag's Expo package runs only on phones. In a browser a crash goes to the console and nowhere else.
export function startCrashReports () {}

export function reportCrash (error) {
  console.error(error)
}
