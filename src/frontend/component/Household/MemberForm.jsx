// What starting a household and asking to join one have in common.
import { msg, t } from '@lingui/core/macro'
import { useState } from 'react'
import { Button, FieldFrame, Notice, RecordForm, Screen } from '../Common/index.js'
import { CountingChoice } from './CountingChoice.jsx'
import { WhatIsShared } from './WhatIsShared.jsx'

const CountingField = ({ label, value, onChange }) =>
  <FieldFrame label={label}><CountingChoice value={value} onChange={onChange} /></FieldFrame>

export const MEMBER_FIELDS = [
  {
    name: 'name',
    kind: 'text',
    label: msg`Your name in the household`,
    hint: msg`Such as Nanay, Kuya or a nickname`,
    autoCapitalize: 'words'
  },
  { name: 'counts', label: msg`Count in my budget`, Input: CountingField }
]

/** What is shared has a page of its own before the form. On one page, it would push the budget choice out of sight. */
export function MemberForm ({ title, saveLabel, form, isStarting }) {
  const [hasRead, setHasRead] = useState(false)
  if (hasRead) return <RecordForm title={title} saveLabel={saveLabel} form={form} />
  return (
    <Screen title={title} footer={<Button onPress={() => setHasRead(true)}>{t`Continue`}</Button>}>
      <WhatIsShared leadsDates={isStarting} />
      {isStarting && <Notice>{t`Your staples and what you still have to buy become the shared list.`}</Notice>}
    </Screen>
  )
}

/** Leaves the form for the household's page, also when a link opened the form by itself. */
export function showHousehold (navigation) {
  if (navigation.isFocused()) navigation.popTo('Household')
}
