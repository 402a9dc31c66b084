import { msg } from '@lingui/core/macro'
import { REGISTRATION_LABELS, SIGNAL_LABELS, lenderEntrySchema } from '../../../shared/lenders/entry.js'
import { findProblems, shape } from '../../../shared/records/fields.js'
import { tidyText } from '../../../shared/text.js'
import { optionsFrom } from '../Common/index.js'

/** A list typed one item a line. A fault in any line is shown beside the field. */
const linesField = (name, label, hint, props) => ({
  name,
  label,
  hint,
  kind: 'longText',
  write: lines => lines.join('\n'),
  read (text) {
    const value = text.split('\n').map(tidyText).filter(Boolean)
    const [problem] = Object.values(findProblems(shape({ [name]: lenderEntrySchema.fields[name] }), { [name]: value }) ?? {})
    return problem ? { problem } : { value }
  },
  ...props
})

export const LENDER_FIELDS = [
  { name: 'name', kind: 'text', label: msg`Name` },
  linesField('aliases', msg`Other names`, msg`Its apps and trade names, one a line.`),
  {
    name: 'signal',
    kind: 'choice',
    label: msg`Warning signal`,
    hint: msg`Low and Caution show only when there is a red flag.`,
    options: optionsFrom(SIGNAL_LABELS)
  },
  { name: 'registrationStatus', kind: 'choice', label: msg`Registration`, options: optionsFrom(REGISTRATION_LABELS) },
  {
    name: 'registrationNote',
    kind: 'longText',
    label: msg`About its registration`,
    hint: msg`What an office said, and when.`
  },
  linesField('redFlags', msg`Red flags`, msg`One a line, each with its date. Write only what a source shows.`),
  linesField('links', msg`Sources`, msg`One link a line.`, { autoCapitalize: 'none', autoCorrect: false }),
  { name: 'checkedOn', kind: 'date', label: msg`Checked on`, optional: true }
]
