import { t } from '@lingui/core/macro'
import { mdiShieldSearch } from '@mdi/js'
import { useState } from 'react'
import { LONGEST_LENDER_NAME } from '../../../shared/lenders/entry.js'
import { NEEDS_INTERNET } from '../../helpers/apiClient.js'
import { useLenderSearch } from '../../hooks/useLenders.js'
import { useOnline } from '../../hooks/useOnline.js'
import { useSession } from '../../hooks/useSession.js'
import { icons } from '../../theme/icons.js'
import {
  Button, Card, EmptyState, ErrorState, IconButton, ListRow, Notice, Screen, SearchField, goTo
} from '../Common/index.js'
import { PagedList } from '../Forum/PagedList.jsx'
import { LenderRow, openLender } from './LenderRow.jsx'
import { FoldedOfficialLists, OfficialLists } from './OfficialLists.jsx'

const renderLender = ({ item }) => <LenderRow lender={item} />

const NoEntry = () => (
  <EmptyState icon={mdiShieldSearch} title={t`No entry; be careful and ask the community.`}>
    <Button onPress={() => goTo('ThreadForm', { category: 'lender_talk' })}>{t`Ask the community`}</Button>
  </EmptyState>
)

function SimilarNames ({ names }) {
  return names.length > 0 && (
    <Card flush>
      {names.map(lender => (
        <ListRow
          key={lender.id}
          title={lender.name}
          subtitle={t`Similar name. It may be another lender.`}
          endIcon={icons.next}
          onPress={() => openLender(lender)}
        />
      ))}
    </Card>
  )
}

function Results ({ typed, onType }) {
  const search = useLenderSearch(typed, { listsAll: true })
  const { lenders, similar } = search
  const isSearching = typed.trim() !== ''
  const hasExactName = lenders[0]?.exact
  const header = (
    <>
      <SearchField label={t`Lender or loan app`} value={typed} onChange={onType} maxLength={LONGEST_LENDER_NAME} />
      {!isSearching && <FoldedOfficialLists />}
      {isSearching && lenders.length > 0 && !hasExactName && (
        <Notice>{t`These names contain what you typed. Make sure that one is your lender before you rely on it.`}</Notice>
      )}
    </>
  )
  const footer = isSearching && <>{!hasExactName && <SimilarNames names={similar} />}<OfficialLists /></>
  return (
    <PagedList
      list={{ ...search, items: lenders }}
      header={header}
      footer={footer}
      renderItem={renderLender}
      empty={<NoEntry />}
    />
  )
}

export default function LoanChecker ({ route }) {
  const isOnline = useOnline()
  const { user } = useSession()
  const [typed, setTyped] = useState(route.params?.q ?? '')
  const add = user?.isModerator && (
    <IconButton icon={icons.add} label={t`Add an entry`} onPress={() => goTo('LenderForm')} />
  )
  return (
    <Screen title={t`Loan checker`} scroll={!isOnline} actions={add}>
      {isOnline
        ? <Results typed={typed} onType={setTyped} />
        : <ErrorState error={{ message: NEEDS_INTERNET, unreachable: true }} />}
    </Screen>
  )
}
