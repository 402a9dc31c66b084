import { t } from '@lingui/core/macro'
import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication'

/** Many cheap phones have only a weak face unlock, which a photo can pass and which the prompt below refuses. */
export const canUseFingerprint = async () => await getEnrolledLevelAsync() === SecurityLevel.BIOMETRIC_STRONG

/** Resolves to whether a fingerprint or face matched. The phone's own passcode will not do, since a family shares it. */
export async function askForFingerprint () {
  const { success } = await authenticateAsync({
    promptMessage: t`Unlock Ahon`,
    cancelLabel: t`Use PIN`,
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong'
  })
  return success
}
