import { plural, t } from '@lingui/core/macro'
import { mdiClipboardTextOutline, mdiFormTextbox } from '@mdi/js'
import { memo, useCallback, useState } from 'react'
import { keyOf } from '../../../../shared/grocery/names.js'
import { isSettled, openTripOf } from '../../../../shared/grocery/trips.js'
import { formatMoney } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryList, useStayPrivate } from '../../../hooks/useGroceryList.js'
import { useToday } from '../../../hooks/useToday.js'
import { Button, Card, Chip, Column, Fact, List, Row, Screen, Txt, goBack, goTo } from '../../Common/index.js'
import { ItemRow } from '../Planner/ItemRow.jsx'
import { Composer } from './Composer.jsx'
import { EXAMPLES } from './examples.js'
import PasteList from './PasteList.jsx'

const Tips = memo(function Tips ({ planId }) {
  return (
    <Column>
      <Row wrap>
        <Chip icon={mdiClipboardTextOutline} onPress={() => goTo('GroceryPaste', { planId })}>{t`Paste a list`}</Chip>
        <Chip icon={mdiFormTextbox} onPress={() => goTo('GroceryItem', { planId })}>{t`Use a form`}</Chip>
      </Row>
      <Card>
        <Txt variant='label' tone='primary'>{t`Type it as you would say it`}</Txt>
        {EXAMPLES.map(({ typed, meaning }) => (
          <Row key={typed.id} spread wrap>
            <Txt variant='label'>{say(typed)}</Txt>
            <Txt variant='small' tone='muted'>{say(meaning)}</Txt>
          </Row>
        ))}
      </Card>
    </Column>
  )
})

export default function AddItems ({ route }) {
  useStayPrivate()
  const list = useGroceryList(route.params)
  const actions = useGroceryActions(list.period)
  const [addedKeys, setAddedKeys] = useState([])
  const [pasted, setPasted] = useState()
  const openTripId = openTripOf(list, useToday())?.id
  const renderItem = useCallback(
    ({ item }) => <ItemRow item={item} isSettled={isSettled(item, openTripId)} actions={actions} />,
    [openTripId, actions]
  )
  if (pasted) return <PasteList route={route} pasted={pasted} />

  function add (lines) {
    if (lines.length === 1) actions.add(lines[0])
    else actions.addAll(lines)
    setAddedKeys(keys => [...new Set([...lines.map(keyOf), ...keys])])
  }

  const added = addedKeys.flatMap(key => list.items.filter(item => keyOf(item) === key))

  const count = list.items.length
  const listed = plural(count, { 1: '# item on the list', other: '# items on the list' })
  const composer = <Composer list={list} onAdd={add} onPasteList={setPasted} />

  return (
    <Screen
      title={t`Add items`}
      scroll={false}
      actions={<Button kind='quiet' onPress={goBack}>{t`Done`}</Button>}
      footer={composer}
    >
      <List
        data={added}
        renderItem={renderItem}
        ListHeaderComponent={<Column aria-live='polite'><Fact label={listed} value={formatMoney(list.total)} /></Column>}
        ListFooterComponent={<Tips planId={list.id} />}
      />
    </Screen>
  )
}
