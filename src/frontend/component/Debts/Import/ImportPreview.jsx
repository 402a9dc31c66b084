import { plural, t } from '@lingui/core/macro'
import { useMemo, useRef, useState } from 'react'
import { newDebtData } from '../../../../shared/debts/debtForm.js'
import { dateQuestionOf } from '../../../../shared/debts/importing/dates.js'
import { rateQuestionOf } from '../../../../shared/debts/importing/rates.js'
import { importRows } from '../../../../shared/debts/importing/rows.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { cycleOn } from '../../../../shared/periods.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { useProfile } from '../../../hooks/useProfile.js'
import { useToday } from '../../../hooks/useToday.js'
import { newId } from '../../../platform/ids'
import { Button, Column, Fact, LeaveGuard, List, Notice, Screen, Txt, goBackSaying } from '../../Common/index.js'
import { debtFields } from '../Forms/DebtFields/debtFields.js'
import { DateQuestion } from './DateQuestion.jsx'
import { ImportRow, needsMending } from './ImportRow.jsx'
import { MendSheet } from './MendSheet.jsx'
import { RateQuestion, isAnswered } from './RateQuestion.jsx'

const keyOf = row => String(row.line)

function NotRead ({ table, onStartOver }) {
  const columns = table.unusedHeadings.join(', ')
  const rows = table.passedOver.join(', ')
  return (
    <Column>
      {columns ? <Txt variant='small' tone='muted'>{t`Columns not used: ${columns}`}</Txt> : null}
      {rows ? <Txt variant='small' tone='muted'>{t`Rows skipped: ${rows}`}</Txt> : null}
      <Button kind='quiet' onPress={onStartOver}>{t`Start over`}</Button>
    </Column>
  )
}

function whyNotYet (chosen) {
  const count = chosen.filter(needsMending).length
  return count > 0 && plural(count, {
    1: '# row needs a fix. Tap it, or untick it.',
    other: '# rows need a fix. Tap each, or untick it.'
  })
}

export function ImportPreview ({ table, onStartOver }) {
  const today = useToday()
  const debts = useDebts()
  const { payCycles } = useProfile()
  const { save } = useDebtActions()
  const fields = useMemo(() => debtFields({ today }), [today])
  const rateQuestion = useMemo(() => rateQuestionOf(table), [table])
  const dateQuestion = useMemo(() => dateQuestionOf(table), [table])
  const [answers, setAnswers] = useState({ ratePer: rateQuestion?.per })
  // What the borrower ticked or mended, by the row's line.
  const [edits, setEdits] = useState({})
  const [mending, setMending] = useState()
  const settled = useRef(false)

  const read = useMemo(() => {
    const { every, days } = cycleOn(payCycles, today)
    return importRows(table, { answers, debts, today, paydays: every === 'halfMonth' ? days : undefined })
  }, [table, answers, debts, today, payCycles])
  const rows = read.map(row => ({ ...row, ticked: !row.leftOut, ...edits[row.line] }))
  const chosen = rows.filter(row => row.ticked)
  const answered = isAnswered(rateQuestion, answers) && (!dateQuestion || answers.dateOrder !== undefined)
  const obstacle = whyNotYet(chosen)
  const edit = ({ line }, change) => setEdits(current => ({ ...current, [line]: { ...current[line], ...change } }))

  function addChosen () {
    if (settled.current) return
    const toChange = ({ values, key }) =>
      ({ collection: 'debts', id: newId(), data: { ...newDebtData(values, today), importedAs: key || undefined } })
    const undo = save(chosen.map(toChange))
    settled.current = true
    goBackSaying(plural(chosen.length, { 1: '# debt added.', other: '# debts added.' }), undo)
  }

  const footer = (
    <>
      {obstacle
        ? <Notice tone='warning'>{obstacle}</Notice>
        : <Fact label={t`Owed on these`} value={formatMoney(sumBy(chosen, row => newDebtData(row.values, today).openingBalance))} />}
      <Button disabled={Boolean(obstacle) || chosen.length === 0} onPress={addChosen}>
        {plural(chosen.length, { 0: 'Nothing to add', 1: 'Add # debt', other: 'Add # debts' })}
      </Button>
    </>
  )
  const header = (
    <Column>
      {rateQuestion && <RateQuestion question={rateQuestion} answers={answers} onChange={setAnswers} />}
      {dateQuestion && (
        <DateQuestion
          question={dateQuestion}
          value={answers.dateOrder}
          onChange={dateOrder => setAnswers({ ...answers, dateOrder })}
        />
      )}
      {answered && <Txt tone='muted'>{t`Check each debt. Tap one to change it.`}</Txt>}
    </Column>
  )
  return (
    <Screen title={t`From a spreadsheet`} scroll={false} footer={answered && footer}>
      <List
        data={answered ? rows : []}
        keyExtractor={keyOf}
        ListHeaderComponent={header}
        ListFooterComponent={<NotRead table={table} onStartOver={onStartOver} />}
        renderItem={({ item }) => (
          <ImportRow
            row={item}
            fields={fields}
            today={today}
            onTick={ticked => edit(item, { ticked })}
            onMend={() => setMending(item)}
          />
        )}
      />
      {mending && (
        <MendSheet
          row={mending}
          fields={fields}
          today={today}
          onSave={values => edit(mending, { values, problems: {}, ticked: true })}
          onClose={() => setMending(undefined)}
        />
      )}
      <LeaveGuard form={{ edited: Object.values(edits).some(change => change.values), settled }} />
    </Screen>
  )
}
