import { countOf } from '../../../../shared/text.js'
import { useAction } from '../../../hooks/useAction.js'
import { useLock, useLockPause } from '../../../hooks/useLock.js'
import { Keypad } from './Keypad.jsx'

export function describePause (seconds) {
  const wait = seconds > 90 ? countOf(Math.ceil(seconds / 60), 'minute') : countOf(seconds, 'second')
  return `Too many wrong tries. Try again in ${wait}.`
}

/** Asks for the PIN that is set, pausing after too many misses, and calls `onRight` when it is given. */
export function PinCheck ({ prompt, corner, onRight }) {
  const { checkPin } = useLock()
  const pause = useLockPause()
  const guess = useAction(async pin => {
    if (!await checkPin(pin)) throw new Error('That is not the PIN.')
    await onRight()
  })

  const problem = pause > 0 ? describePause(pause) : guess.error?.message
  return <Keypad prompt={prompt} problem={problem} disabled={pause > 0} corner={corner} onPin={guess.run} />
}
