// A stand-in for expo-file-system. It keeps the `paths` of the files that exist, and the `contents` written to them.
export const paths = new Set()
export const contents = new Map()

const within = uri => [...paths].filter(path => path.startsWith(`${uri}/`))

class Entry {
  constructor (...parts) { this.uri = parts.map(part => part.uri ?? part).join('/') }
  get name () { return this.uri.split('/').pop() }
  get exists () { return within(this.uri).length > 0 }
  create () {}
  list () { return within(this.uri).map(path => new Entry(path)) }
  delete () { [this.uri, ...within(this.uri)].forEach(path => paths.delete(path)) }

  write (content) {
    paths.add(this.uri)
    contents.set(this.uri, content)
  }

  async move ({ uri }) {
    paths.delete(this.uri)
    paths.add(uri)
  }
}

export { Entry as Directory, Entry as File }
export const Paths = { cache: 'cache', document: 'documents' }
