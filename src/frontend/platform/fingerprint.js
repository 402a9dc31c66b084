import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication'

export const canUseFingerprint = async () => await hasHardwareAsync() && isEnrolledAsync()

/** Resolves to whether a fingerprint or face matched. The phone's own passcode will not do, since a family shares it. */
export async function askForFingerprint () {
  const { success } = await authenticateAsync({
    promptMessage: 'Unlock Ahon',
    cancelLabel: 'Use PIN',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong'
  })
  return success
}
