// What starting a household and asking to join one have in common.
import { msg } from '@lingui/core/macro'
import { FieldFrame } from '../Common/index.js'
import { CountingChoice } from './CountingChoice.jsx'

const CountingField = ({ label, value, onChange }) =>
  <FieldFrame label={label}><CountingChoice value={value} onChange={onChange} /></FieldFrame>

export const MEMBER_FIELDS = [
  { name: 'name', kind: 'text', label: msg`Your name in the household`, hint: msg`Such as Nanay, Kuya or a nickname`, autoCapitalize: 'words' },
  { name: 'counts', label: msg`Count in my budget`, Input: CountingField }
]

/** Leaves the form for the household's page, also when a link opened the form by itself. */
export function showHousehold (navigation) {
  if (navigation.isFocused()) navigation.popTo('Household')
}
