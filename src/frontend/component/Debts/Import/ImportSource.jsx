import { t } from '@lingui/core/macro'
import { mdiFileDelimitedOutline } from '@mdi/js'
import { useState } from 'react'
import { MOST_CHARACTERS, TOO_LARGE, readTable } from '../../../../shared/debts/importing/table.js'
import { say } from '../../../../shared/words.js'
import { pickTextFile } from '../../../platform/pickTextFile'
import { Button, Notice, Screen, TextField, Txt } from '../../Common/index.js'

/** Takes pasted cells or a file, and hands on the table that they hold. */
export function ImportSource ({ pasted, onPaste, onRead }) {
  const [problem, setProblem] = useState()

  function read (text) {
    const table = readTable(text)
    if (table.problem) setProblem(say(table.problem))
    else onRead(table)
  }

  function readPicked ({ text, tooLarge }) {
    if (tooLarge) setProblem(say(TOO_LARGE))
    else if (text !== undefined) read(text)
  }

  const pickFile = () => pickTextFile(MOST_CHARACTERS)
    .then(readPicked, () => setProblem(t`That file could not be opened. Save it as "CSV UTF-8", or paste its cells.`))

  const footer = (
    <>
      {problem ? <Notice tone='danger'>{problem}</Notice> : null}
      <Button keepsKeyboard disabled={pasted.trim() === ''} onPress={() => read(pasted)}>{t`Read these cells`}</Button>
    </>
  )
  return (
    <Screen title={t`From a spreadsheet`} footer={footer}>
      <Txt>
        {t`Copy your list of debts with its row of headings, in English or Filipino. You check every debt before it is added.`}
      </Txt>
      <TextField
        multiline
        label={t`Paste the cells here`}
        hint={t`It needs a lender and a balance. It also reads the interest, the payment and the due date.`}
        autoCorrect={false}
        value={pasted}
        onChange={text => { onPaste(text); setProblem(undefined) }}
      />
      <Button kind='secondary' icon={mdiFileDelimitedOutline} onPress={pickFile}>{t`Choose a CSV file`}</Button>
    </Screen>
  )
}
