import { ASKS } from '../../../../../shared/debts/debtQuestions.js'
import { readBareRate } from '../../../../../shared/debts/typedRate.js'
import { resolveProp } from '../../../Common/Form/FormFields.jsx'

export const PERCENT = { kind: 'text', inputMode: 'decimal', selectTextOnFocus: true, read: readBareRate }

/** A question that some debts ask at once, and the others keep under More. */
export const upFrontIf = (isUpFront, field) => [
  { ...field, when: isUpFront },
  { ...field, when: values => !isUpFront(values), more: true }
]

/** Shows a field only while ASKS says that its question is asked. */
export const askedOnly = ({ when = () => true, ...field }) =>
  ({ ...field, when: values => (ASKS[field.name]?.(values) ?? true) && when(values) })

/** `changes` has the props to replace, by a field's name. */
export const withChanges = (fields, changes) => fields.map(field => ({ ...field, ...changes[field.name] }))

export function labelOfField (fields, name, values) {
  const { label } = fields.find(field => field.name === name)
  return resolveProp(label, values)
}
