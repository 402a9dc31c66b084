import { t } from '@lingui/core/macro'
import { mdiArrowDown, mdiArrowUp } from '@mdi/js'
import { memo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { Card, IconButton, ListRow, Row } from '../Common/index.js'

/** The debts that can take an extra, in the `roadmap`'s order. `onChange` gets their ids after a move. */
export const OwnOrder = memo(function OwnOrder ({ roadmap, onChange }) {
  const debts = roadmap.courses.map(course => course.debt).filter(debt => !debt.dueInFull)

  function swapWithNext (index) {
    const ids = debts.map(debt => debt.id)
    ids.splice(index, 2, ids[index + 1], ids[index])
    onChange(ids)
  }

  return (
    <Card flush>
      {debts.map(({ id, lenderName: lender, balance }, index) => {
        const owed = formatMoney(balance)
        const arrows = (
          <Row gap='none'>
            <IconButton
              icon={mdiArrowUp}
              label={t`Move ${lender} up`}
              disabled={index === 0}
              onPress={() => swapWithNext(index - 1)}
            />
            <IconButton
              icon={mdiArrowDown}
              label={t`Move ${lender} down`}
              disabled={index === debts.length - 1}
              onPress={() => swapWithNext(index)}
            />
          </Row>
        )
        return <ListRow dense key={id} title={`${index + 1}. ${lender}`} subtitle={t`${owed} left`} trailing={arrows} />
      })}
    </Card>
  )
})
