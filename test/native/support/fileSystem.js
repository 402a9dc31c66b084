// A stand-in for expo-file-system. It keeps no content, only the `paths` of the files that exist.
export const paths = new Set()

const within = uri => [...paths].filter(path => path.startsWith(`${uri}/`))

class Entry {
  constructor (...parts) { this.uri = parts.map(part => part.uri ?? part).join('/') }
  get exists () { return within(this.uri).length > 0 }
  create () {}
  write () { paths.add(this.uri) }
  async move ({ uri }) { paths.add(uri) }
  delete () { within(this.uri).forEach(path => paths.delete(path)) }
}

export { Entry as Directory, Entry as File }
export const Paths = { cache: 'cache', document: 'documents' }
