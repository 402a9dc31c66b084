import { mdiClipboardTextOutline, mdiFormTextbox } from '@mdi/js'
import { memo, useCallback, useState } from 'react'
import { keyOf } from '../../../../shared/grocery/names.js'
import { formatMoney } from '../../../../shared/money.js'
import { countOf } from '../../../../shared/text.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryPlan } from '../../../hooks/useGroceryPlan.js'
import { Button, Card, Chip, Column, Fact, List, Row, Screen, Txt, goBack, goTo } from '../../Common/index.js'
import { FinishedTrip } from '../Parts/ListDeadEnd.jsx'
import { ItemRow } from '../Planner/ItemRow.jsx'
import { Composer } from './Composer.jsx'
import PasteList from './PasteList.jsx'

const EXAMPLES = [
  ['2 kg bigas 52', '₱52 a kilo'],
  ['1/2 kilo baboy @320', '₱320 a kilo'],
  ['itlog x12 ₱8.50', '₱8.50 each'],
  ['kamatis ₱20', '₱20 worth'],
  ['mansanas 3 for 100', '₱100 in all'],
  ['baon 50 x 10 days', '₱50 a day']
]

const Tips = memo(function Tips ({ planId }) {
  return (
    <Column>
      <Row wrap>
        <Chip icon={mdiClipboardTextOutline} onPress={() => goTo('GroceryPaste', { planId })}>Paste a list</Chip>
        <Chip icon={mdiFormTextbox} onPress={() => goTo('GroceryItem', { planId })}>Use a form</Chip>
      </Row>
      <Card>
        <Txt variant='label' tone='primary'>Type it as you would say it</Txt>
        {EXAMPLES.map(([typed, meaning]) => (
          <Row key={typed} spread wrap><Txt variant='label'>{typed}</Txt><Txt variant='small' tone='muted'>{meaning}</Txt></Row>
        ))}
      </Card>
    </Column>
  )
})

export default function AddItems ({ route }) {
  const plan = useGroceryPlan(route.params?.planId)
  const actions = useGroceryActions(plan.period)
  const [addedKeys, setAddedKeys] = useState([])
  const [pasted, setPasted] = useState()
  const renderItem = useCallback(({ item }) => <ItemRow item={item} actions={actions} />, [actions])
  if (pasted) return <PasteList route={route} pasted={pasted} />
  if (plan.finished) return <FinishedTrip screenTitle='Add items' plan={plan} />

  function add (lines) {
    if (lines.length === 1) actions.add(lines[0])
    else actions.addAll(lines)
    setAddedKeys(keys => [...new Set([...lines.map(keyOf), ...keys])])
  }

  const added = addedKeys.flatMap(key => plan.items.filter(item => keyOf(item) === key))

  const composer = <Composer plan={plan} onAdd={add} onPasteList={setPasted} />

  return (
    <Screen title='Add items' scroll={false} actions={<Button kind='quiet' onPress={goBack}>Done</Button>} footer={composer}>
      <List
        data={added}
        renderItem={renderItem}
        ListHeaderComponent={<Column aria-live='polite'><Fact label={`${countOf(plan.items.length, 'item')} on the list`} value={formatMoney(plan.totals.total)} /></Column>}
        ListFooterComponent={<Tips planId={plan.id} />}
      />
    </Screen>
  )
}
