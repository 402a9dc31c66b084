import { memo, useLayoutEffect, useRef, useState } from 'react'

/** Like `memo`, but a new `onPress` redraws nothing: a tap always reaches the latest one. */
export function memoControl (Control) {
  const Memoised = memo(Control)
  return function SteadyControl (props) {
    const latest = useRef(null)
    useLayoutEffect(() => { latest.current = props.onPress })
    const [onPress] = useState(() => event => latest.current(event))
    return <Memoised {...props} onPress={props.onPress && onPress} />
  }
}
