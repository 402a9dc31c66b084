import { useRef, useState } from 'react'

/** Text outside a form, with the `guard` that LeaveGuard takes to ask before it is lost. */
export function useTypedText (initial = '') {
  const [text, setText] = useState(initial)
  const settled = useRef(false)
  return [text, setText, { edited: text.trim() !== '', settled }]
}
