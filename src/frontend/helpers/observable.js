/** Listeners to tell that something changed. `subscribe` returns its own undoing. */
export function createEmitter () {
  const listeners = new Set()
  return {
    emit: () => listeners.forEach(listener => listener()),
    subscribe (listener) {
      listeners.add(listener)
      return () => { listeners.delete(listener) }
    }
  }
}

/** An object that is replaced, and its listeners told, only when one of its fields changes. */
export function createObservable (initial) {
  const { emit, subscribe } = createEmitter()
  let state = initial
  return {
    subscribe,
    get: () => state,
    update (fields) {
      if (Object.keys(fields).every(field => state[field] === fields[field])) return
      state = { ...state, ...fields }
      emit()
    }
  }
}
