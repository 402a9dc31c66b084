// Packs an account's rows into pages of text, a row a line, so that a damaged line costs no other.
// iOS keeps every value of up to 1,024 characters in one file, and rewrites that file at each save. A longer value
// gets a file of its own, so with pages a save writes one page however large the account is.

const PAGE_CHARACTERS = 32_000
const OWN_FILE_CHARACTERS = 1025

// A row is JSON, which holds no tab or line break, and a label is a key with its own escaped.
const labelOf = key => key.replace(/[%\t\n]/g, encodeURIComponent)
const keyOf = label => label.replace(/%(25|09|0A)/g, decodeURIComponent)

const sizeOfLine = (label, text) => label.length + text.length + 2

/**
 * `stored` is a list of `[number, text]`. A row that outgrows its page moves to a later one, and the later counts.
 * Its former line stays until `dropFormerLines`, which is safe once the new one is stored.
 */
export function openRowPages (stored) {
  const pageByLabel = new Map()
  const changedPages = new Set()
  let formerLines = []
  let lastPage

  function place (label, text, page) {
    const former = pageByLabel.get(label)
    if (former && former !== page) formerLines.push({ label, page: former })
    page.size += page.lines.has(label) ? text.length - page.lines.get(label).length : sizeOfLine(label, text)
    page.lines.set(label, text)
    pageByLabel.set(label, page)
  }

  function dropLine ({ label, page }) {
    if (!page.lines.has(label)) return
    page.size -= sizeOfLine(label, page.lines.get(label))
    page.lines.delete(label)
    changedPages.add(page)
  }

  const startPage = number => (lastPage = { number, lines: new Map(), size: 0 })

  function pageWithRoom (label, text) {
    const own = pageByLabel.get(label)
    if (own && (own.lines.size === 1 || own.size - own.lines.get(label).length + text.length <= PAGE_CHARACTERS)) return own
    if (lastPage && lastPage !== own && lastPage.size + sizeOfLine(label, text) <= PAGE_CHARACTERS) return lastPage
    return startPage((lastPage?.number ?? 0) + 1)
  }

  for (const [number, pageText] of [...stored].sort(([left], [right]) => left - right)) {
    const page = startPage(number)
    pageText?.trimEnd().split('\n').forEach(line => {
      const tab = line.indexOf('\t')
      if (line) place(tab < 0 ? line : line.slice(0, tab), line.slice(tab + 1), page)
    })
  }

  const textOf = ({ lines }) => Array.from(lines, ([label, text]) => `${label}\t${text}\n`).join('').padEnd(OWN_FILE_CHARACTERS)

  return {
    listKeys: () => Array.from(pageByLabel.keys(), keyOf),

    texts () {
      const texts = []
      pageByLabel.forEach((page, label) => texts.push(page.lines.get(label)))
      return texts
    },

    set (key, text) {
      const label = labelOf(key)
      const page = pageWithRoom(label, text)
      place(label, text, page)
      changedPages.add(page)
    },

    remove (key) {
      const label = labelOf(key)
      if (pageByLabel.has(label)) dropLine({ label, page: pageByLabel.get(label) })
      pageByLabel.delete(label)
    },

    dropFormerLines () {
      formerLines.filter(({ label, page }) => pageByLabel.get(label) !== page).forEach(dropLine)
      formerLines = []
    },

    /** Hands the changed pages to `store` as `[number, text]`. If it fails, they go with the next ones. */
    async storeChanges (store) {
      if (changedPages.size === 0) return
      await store([...changedPages].map(page => [page.number, textOf(page)]))
      changedPages.clear()
    }
  }
}
