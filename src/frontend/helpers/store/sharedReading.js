/**
 * A `read(store, today)` whose result all screens share. `sourcesOf(store, today)` names what it is made from, each
 * keeping its identity until it changes, and `derive(sources)` runs again only when one has.
 */
export function sharedReading (sourcesOf, derive) {
  const lastByStore = new WeakMap()
  return (store, today) => {
    const sources = sourcesOf(store, today)
    const last = lastByStore.get(store)
    if (last && Object.keys(sources).every(name => sources[name] === last.sources[name])) return last.result
    const result = derive(sources)
    lastByStore.set(store, { sources, result })
    return result
  }
}
