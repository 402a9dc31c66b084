import Bugsnag from '@bugsnag/expo'

const DEVICE_FACTS = ['manufacturer', 'model', 'osName', 'osVersion', 'runtimeVersions', 'totalMemory']

/** Leaves the kind of error and where in the code it happened. A message may quote an amount, a name or a post. */
function keepOnlyCodeFacts (event) {
  for (const error of event.errors) {
    // The lines of a long message can be misread as frames.
    error.stacktrace = error.stacktrace.filter(({ file, lineNumber }) => lineNumber !== undefined && !error.errorMessage.includes(file))
    error.errorMessage = ''
  }
  event.device = Object.fromEntries(DEVICE_FACTS.map(fact => [fact, event.device[fact]]))
  event.breadcrumbs = []
  event.request = {}
  event.context = undefined
  event.setUser()
  Object.keys(event.toJSON().metaData).forEach(section => event.clearMetadata(section))
}

/** Starts Bugsnag if the build has a key, with sessions, breadcrumbs and the device's id off. */
export function startCrashReports () {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY
  if (!apiKey) return
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError: keepOnlyCodeFacts
  })
}

export function reportCrash (error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error)
}
