import { msg } from '@lingui/core/macro'
import * as ScreenCapture from 'expo-screen-capture'
import { Platform } from 'react-native'
import { reportCrash } from './crashReports'

const STRONGEST_BLUR = 1

export const SCREEN_PRIVACY_NOTE = msg`While the lock is on, Ahon is also hidden in your recent apps and cannot be put in a screenshot.`

/**
 * Keeps the app out of the app switcher's picture, and with that out of screenshots. Returns its undoing.
 * Android's secure flag does both. On iOS the blur is the means for the switcher, but it lies under any open dialog,
 * so the whole window is made secure as well.
 */
export function hideFromAppSwitcher () {
  const canBlur = Platform.OS === 'ios'
  ScreenCapture.preventScreenCaptureAsync().catch(reportCrash)
  if (canBlur) ScreenCapture.enableAppSwitcherProtectionAsync(STRONGEST_BLUR).catch(reportCrash)
  return () => {
    ScreenCapture.allowScreenCaptureAsync().catch(reportCrash)
    if (canBlur) ScreenCapture.disableAppSwitcherProtectionAsync().catch(reportCrash)
  }
}
