import { plural, t } from '@lingui/core/macro'
import { useAction } from '../../../hooks/useAction.js'
import { useLock, useLockPause } from '../../../hooks/useLock.js'
import { Keypad } from './Keypad.jsx'

export function describePause (seconds) {
  const minutes = Math.ceil(seconds / 60)
  if (seconds > 90) return t`Too many wrong tries. Try again in ${minutes} minutes.`
  return plural(seconds, {
    1: 'Too many wrong tries. Try again in # second.',
    other: 'Too many wrong tries. Try again in # seconds.'
  })
}

/** Asks for the PIN that is set, pausing after too many misses, and calls `onRight` when it is given. */
export function PinCheck ({ prompt, corner, onRight }) {
  const { checkPin } = useLock()
  const pause = useLockPause()
  const guess = useAction(async pin => {
    if (!await checkPin(pin)) throw new Error(t`That is not the PIN.`)
    await onRight()
  })

  const problem = pause > 0 ? describePause(pause) : guess.error?.message
  return <Keypad prompt={prompt} problem={problem} disabled={pause > 0} corner={corner} onPin={guess.run} />
}
