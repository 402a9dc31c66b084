import { t } from '@lingui/core/macro'
import { mdiAccountCashOutline } from '@mdi/js'
import { useMemo, useState } from 'react'
import { listDebts } from '../../../../shared/debts/listing.js'
import { useAccountValue } from '../../../hooks/useAccountValue.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { useHasPulledOnce } from '../../../hooks/useSync.js'
import { icons } from '../../../theme/icons.js'
import {
  Button, Chip, Column, EmptyState, FilterSheet, IconButton, List, Row, Screen, goTo, useHeaderSearch
} from '../../Common/index.js'
import { DebtCard } from './DebtCard.jsx'
import { DebtsLinks } from './DebtsLinks.jsx'
import { DebtsSummary } from './DebtsSummary.jsx'
import { USUAL_VIEW, VIEW_GROUPS, describeFilters } from './listOptions.js'
import { UnknownDebts } from './UnknownDebts.jsx'

const renderCard = ({ item }) => <DebtCard debt={item} />
const addDebt = () => goTo('DebtForm')

function NoDebts () {
  return (
    <EmptyState
      icon={mdiAccountCashOutline}
      title={t`No debts yet.`}
      message={t`Add a loan, a card or a store tab. It takes half a minute.`}
    >
      <Button onPress={addDebt}>{t`Add debt`}</Button>
      <Button kind='quiet' onPress={() => goTo('DebtImport')}>{t`Bring in a spreadsheet`}</Button>
    </EmptyState>
  )
}

function NoneListed ({ narrowed, onShowAll, onShowArchive }) {
  return (
    <EmptyState icon={icons.search} title={narrowed ? t`No debt matches.` : t`All your debts are archived.`}>
      <Button kind='secondary' onPress={narrowed ? onShowAll : onShowArchive}>
        {narrowed ? t`Show all` : t`Show the archive`}
      </Button>
    </EmptyState>
  )
}

export default function Debts () {
  const debts = useDebts()
  const hasPulledOnce = useHasPulledOnce()
  const search = useHeaderSearch(t`Search lenders`)
  // The order is remembered. A filter is not, so that no debt stays out of sight.
  const [order, setOrder] = useAccountValue('debtOrder', USUAL_VIEW.order)
  const [filters, setFilters] = useState(USUAL_VIEW)
  const [choosing, setChoosing] = useState(false)
  const listed = useMemo(
    () => listDebts(debts, { ...filters, order, search: search.text }),
    [debts, filters, order, search.text]
  )
  const filterWords = describeFilters(filters)

  function changeView (view) {
    setFilters(view)
    setOrder(view.order)
  }

  function showAll () {
    setFilters(USUAL_VIEW)
    search.clear()
  }

  const add = { label: t`Add debt`, onPress: addDebt }
  if (debts.length === 0 && !hasPulledOnce) {
    return <Screen title={t`Debts`} add={add}><UnknownDebts label={t`Total owed`} /></Screen>
  }
  if (debts.length === 0) {
    return <Screen title={t`Debts`}><DebtsSummary debts={debts} /><NoDebts /></Screen>
  }

  const actions = (
    <>{search.button}<IconButton icon={icons.filter} label={t`Sort and filter`} onPress={() => setChoosing(true)} /></>
  )
  const header = (
    <Column>
      {search.field ?? <DebtsSummary debts={debts} />}
      {filterWords
        ? <Row><Chip icon={icons.close} label={t`Clear filter: ${filterWords}`} onPress={showAll}>{filterWords}</Chip></Row>
        : null}
    </Column>
  )
  const showArchive = () => setFilters({ ...USUAL_VIEW, show: 'archived' })
  return (
    <Screen title={t`Debts`} scroll={false} actions={actions} add={add}>
      <List
        data={listed}
        renderItem={renderCard}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoneListed narrowed={filterWords || search.text} onShowAll={showAll} onShowArchive={showArchive} />}
        ListFooterComponent={<DebtsLinks debts={debts} />}
      />
      {choosing && (
        <FilterSheet
          groups={VIEW_GROUPS}
          values={{ ...filters, order }}
          onChange={changeView}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  )
}
