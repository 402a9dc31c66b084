import { copyText } from './clipboard'

export async function shareText (text) {
  if (!navigator.share) {
    await copyText(text)
    return 'copied'
  }
  try {
    await navigator.share({ text })
  } catch (error) {
    // Closing the share sheet is a choice, not a failure.
    if (error.name !== 'AbortError') throw error
  }
  return 'shared'
}
