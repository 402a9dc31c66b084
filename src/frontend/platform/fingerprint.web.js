// In a browser the lock takes only its PIN.
export const canUseFingerprint = async () => false
export const askForFingerprint = async () => false
