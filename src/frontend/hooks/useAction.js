import { useState } from 'react'

/** Tracks an async `action`: `run(...)` calls it, `busy` holds meanwhile, and `error` is what it last threw. */
export function useAction (action) {
  const [state, setState] = useState({ busy: false, error: null })

  async function run (...args) {
    setState({ busy: true, error: null })
    try {
      await action(...args)
      setState({ busy: false, error: null })
    } catch (error) {
      setState({ busy: false, error })
    }
  }

  return { ...state, run }
}
