import { readFile, stat } from 'node:fs/promises'
import { SetupError } from '../errors.js'
import { addStartingLenders, importLenders } from '../services/lenders/importLenders.js'
import { CsvProblem, readCells } from '../services/lenders/lenderColumns.js'
import { readLenderCsv } from '../services/lenders/lenderCsv.js'

const LARGEST_FILE_BYTES = 5_000_000
const FIELD_BY_OPTION = { '--status': 'registrationStatus', '--checked': 'checkedOn', '--link': 'links' }
const KEPT_BECAUSE = { moderator: 'a moderator edited or removed it', starting: 'it is a starting entry; edit it in the app' }

async function readText (file) {
  try {
    if ((await stat(file)).size > LARGEST_FILE_BYTES) throw new SetupError(`${file} is over 5 MB. Split it.`)
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file))
  } catch (error) {
    if (error instanceof SetupError) throw error
    throw new SetupError(error instanceof TypeError ? `${file} is not UTF-8 text. Save it as "CSV UTF-8".` : `Cannot read ${file} (${error.code}).`)
  }
}

/** What the options say of every row that does not say otherwise. */
function readDefaults (flags) {
  const cells = [...flags].filter(flag => flag !== '--dry-run').map(flag => {
    const [, option, value] = /^([^=]+)=(.*)$/s.exec(flag)
    return [FIELD_BY_OPTION[option], value]
  })
  return readCells(Object.fromEntries(cells))
}

async function readList (file, flags) {
  try {
    return readLenderCsv(await readText(file), readDefaults(flags))
  } catch (error) {
    throw error instanceof CsvProblem ? new SetupError(`${error.message} Nothing was changed.`) : error
  }
}

const show = value => (Array.isArray(value) ? value.join('; ') : value)

function describeStep ({ outcome, entry, changes, source }) {
  if (outcome === 'keep') return `Keep    ${entry.name} (${KEPT_BECAUSE[source]})`
  const facts = changes.map(field => `\n          ${field}: ${show(entry[field])}`).join('')
  return `${outcome === 'add' ? 'Add   ' : 'Change'}  ${entry.name}${facts}`
}

export const importLendersCommand = {
  usage: 'import-lenders FILE.csv [--dry-run] [--status=registered] [--checked=2027-01-15] [--link=URL]',
  summary: 'Add or update loan checker entries. The options fill in what a row leaves out; --dry-run only lists the changes.',
  async run ({ db, args: [file, ...extra], flags }) {
    if (!file || extra.length > 0) throw new SetupError('Name one file, as in: import-lenders lenders.csv --status=registered')
    const dryRun = flags.has('--dry-run')
    const { entries, footnotes, unusedHeadings } = await readList(file, flags)
    if (entries.length === 0) throw new SetupError(`${file} has no lenders under its header.`)
    // Before a server's first start too, so that an imported row never takes the place of a dated warning.
    await addStartingLenders(db)
    const steps = await importLenders(db, entries, { source: 'import', dryRun })

    if (unusedHeadings.length > 0) console.log(`Columns not used: ${unusedHeadings.join(', ')}`)
    for (const footnote of footnotes) console.log(`Row not used: ${footnote}`)
    for (const step of steps) if (step.outcome !== 'same') console.log(describeStep(step))
    const count = outcome => steps.filter(step => step.outcome === outcome).length
    const totals = `${count('add')} added, ${count('change')} changed, ${count('same')} already up to date, ${count('keep')} kept as they are.`
    console.log(dryRun ? `Nothing was saved. Without --dry-run: ${totals}` : totals)
  }
}
