import { mdiAccountCashOutline, mdiTrayArrowDown } from '@mdi/js'
import { memo, useMemo, useState } from 'react'
import { listDebts } from '../../../../shared/debts/listing.js'
import { useAccountValue } from '../../../hooks/useAccountValue.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { icons } from '../../../theme/icons.js'
import { Button, Chip, Column, EmptyState, FilterSheet, IconButton, List, Row, Screen, SearchField, goTo } from '../../Common/index.js'
import { useExport } from '../useExport.js'
import { DebtCard } from './DebtCard.jsx'
import { DebtsSummary } from './DebtsSummary.jsx'
import { USUAL_VIEW, VIEW_GROUPS, describeFilters } from './listOptions.js'
import { RecordPaymentButton } from './RecordPaymentButton.jsx'

const renderCard = ({ item }) => <DebtCard debt={item} />

const SearchRow = memo(function SearchRow ({ search, setSearch, setChoosing }) {
  return (
    <Row>
      <Column grow><SearchField label='Search lenders' value={search} onChange={setSearch} /></Column>
      <IconButton filled icon={icons.filter} label='Sort and filter' onPress={() => setChoosing(true)} />
    </Row>
  )
})

function NoneListed ({ debts, narrowed, onShowAll, onShowArchive }) {
  if (debts.length === 0) {
    return <EmptyState icon={mdiAccountCashOutline} title='No debts yet.' message='Add a loan, a card or a store tab. It takes about a minute.' />
  }
  return (
    <EmptyState icon={icons.search} title={narrowed ? 'No debt matches.' : 'All your debts are archived.'}>
      <Button kind='secondary' onPress={narrowed ? onShowAll : onShowArchive}>{narrowed ? 'Show all' : 'Show the archive'}</Button>
    </EmptyState>
  )
}

function DebtList () {
  const debts = useDebts()
  const exportHistory = useExport()
  // The order is remembered. A filter is not, so that no debt stays out of sight.
  const [order, setOrder] = useAccountValue('debtOrder', USUAL_VIEW.order)
  const [filters, setFilters] = useState(USUAL_VIEW)
  const [search, setSearch] = useState('')
  const [choosing, setChoosing] = useState(false)
  const listed = useMemo(() => listDebts(debts, { ...filters, order, search }), [debts, filters, order, search])
  const filterWords = describeFilters(filters)

  function changeView (view) {
    setFilters(view)
    setOrder(view.order)
  }

  function showAll () {
    setFilters(USUAL_VIEW)
    setSearch('')
  }

  const header = (
    <Column>
      <DebtsSummary debts={debts} />
      {debts.length > 0 && <SearchRow search={search} setSearch={setSearch} setChoosing={setChoosing} />}
      {filterWords ? <Row><Chip icon={icons.close} label={`Clear filter: ${filterWords}`} onPress={showAll}>{filterWords}</Chip></Row> : null}
    </Column>
  )
  const empty = <NoneListed debts={debts} narrowed={filterWords || search} onShowAll={showAll} onShowArchive={() => setFilters({ ...USUAL_VIEW, show: 'archived' })} />
  const exportAll = listed.length > 0 ? <Button kind='quiet' icon={mdiTrayArrowDown} onPress={() => exportHistory(debts)}>Export all history as CSV</Button> : null

  return (
    <>
      <List data={listed} renderItem={renderCard} initialNumToRender={1} maxToRenderPerBatch={2} ListHeaderComponent={header} ListEmptyComponent={empty} ListFooterComponent={exportAll} />
      {choosing && <FilterSheet groups={VIEW_GROUPS} values={{ ...filters, order }} onChange={changeView} onClose={() => setChoosing(false)} />}
    </>
  )
}

export default function Debts () {
  const footer = (
    <Row wrap>
      <RecordPaymentButton />
      <Button grow icon={icons.add} onPress={() => goTo('DebtForm')}>Add debt</Button>
    </Row>
  )
  return <Screen title='Debts' scroll={false} footer={footer}><DebtList /></Screen>
}
