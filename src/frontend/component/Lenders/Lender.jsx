import { t } from '@lingui/core/macro'
import { WARNING_LABELS, warningOf } from '../../../shared/lenders/entry.js'
import { useLender } from '../../hooks/useLenders.js'
import { useSession } from '../../hooks/useSession.js'
import { useThreads } from '../../hooks/useThreads.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, Hero, IconButton, QueryState, Screen, Section, Txt, goTo } from '../Common/index.js'
import { PagedList } from '../Forum/PagedList.jsx'
import { renderThread } from '../Forum/ThreadRow.jsx'
import { LenderFacts, otherNamesOf } from './LenderFacts.jsx'
import { OfficialLists } from './OfficialLists.jsx'

function LenderPage ({ lender, onPull }) {
  const { user } = useSession()
  const threads = useThreads({ lenderEntryId: lender.id })
  const edit = user?.isModerator && (
    <IconButton icon={icons.edit} label={t`Edit entry`} onPress={() => goTo('LenderForm', { lenderId: lender.id })} />
  )
  const ask = (
    <Button onPress={() => goTo('ThreadForm', { category: 'lender_talk', lenderEntryId: lender.id })}>
      {t`Ask about this lender`}
    </Button>
  )
  const header = (
    <>
      <Hero
        label={lender.name}
        figure={WARNING_LABELS[warningOf(lender)]}
        caption={otherNamesOf(lender)}
        alert={lender.signal === 'high'}
      />
      <Card><LenderFacts lender={lender} /></Card>
      <Section title={t`Forum threads`} />
    </>
  )
  const noThreads = (
    <Txt tone='muted'>{t`Nobody has written about this lender yet. Ask, or share what happened to you.`}</Txt>
  )
  return (
    <Screen title={t`Lender`} scroll={false} actions={edit} footer={ask}>
      <PagedList
        list={threads}
        header={header}
        footer={<OfficialLists />}
        renderItem={renderThread}
        empty={noThreads}
        onPull={onPull}
      />
    </Screen>
  )
}

export default function Lender ({ route: { params: { lenderId } } }) {
  const query = useLender(lenderId)
  if (query.data && query.error?.status !== 404) return <LenderPage lender={query.data} onPull={query.refetch} />
  return <Screen title={t`Lender`}><QueryState query={query} /></Screen>
}
