import helmet from 'helmet'

const SELF = "'self'"
const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/'

/** Local mode is plain http and names no outside host. Public mode adds what Google Identity Services asks for. */
export function securityHeaders (mode) {
  const isPublic = mode === 'public'
  const google = path => (isPublic ? [GOOGLE_SIGN_IN + path] : [])
  return helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: [SELF, ...google('client')],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'", ...google('style')],
        connectSrc: [SELF, ...google('')],
        frameSrc: [SELF, ...google('')],
        fontSrc: [SELF, 'data:'],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: isPublic ? [] : null
      }
    },
    // Google's sign-in window reports back to its opener, and checks the page's origin.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    strictTransportSecurity: isPublic,
    xFrameOptions: { action: 'deny' }
  })
}

/** Answers hold personal data, and phones are shared: a browser may not keep them. The web app's files override this. */
export function forbidCaching (req, res, next) {
  res.setHeader('Cache-Control', 'no-store')
  next()
}
