import { t } from '@lingui/core/macro'
import { mdiBankOutline } from '@mdi/js'
import { useState } from 'react'
import { useLender, useLenderSearch } from '../../../hooks/useLenders.js'
import { icons } from '../../../theme/icons.js'
import { Card, Chip, ErrorState, FieldFrame, ListRow, Loading, Row, SearchField, Sheet, Txt } from '../../Common/index.js'

function LenderResults ({ text, onChoose }) {
  const { lenders, isLoading, error, refetch } = useLenderSearch(text)
  if (text.trim() === '') return <Txt tone='muted'>{t`Type the name of the lender or its app.`}</Txt>
  if (error) return <ErrorState error={error} onRetry={refetch} />
  if (isLoading) return <Loading />
  if (lenders.length === 0) {
    return <Txt tone='muted'>{t`No entry has that name. You can write it in your post instead.`}</Txt>
  }
  return (
    <Card flush>
      {lenders.map(({ id, name, aliases }) => (
        <ListRow key={id} title={name} subtitle={aliases.join(', ')} onPress={() => onChoose(id)} />
      ))}
    </Card>
  )
}

function LenderSheet ({ onChoose, onClose }) {
  const [text, setText] = useState('')
  return (
    <Sheet title={t`Name a lender`} onClose={onClose}>
      <SearchField label={t`Lender or app`} value={text} onChange={setText} autoFocus />
      <LenderResults text={text} onChoose={onChoose} />
    </Sheet>
  )
}

function ChosenLender ({ lenderId, onRemove }) {
  const name = useLender(lenderId).data?.name ?? t`A lender`
  return <Chip icon={icons.close} label={t`Remove ${name}`} onPress={onRemove}>{name}</Chip>
}

/** The loan checker's entry that a thread is about, or null. */
export function LenderField ({ value, onChange }) {
  const [isChoosing, setIsChoosing] = useState(false)

  function choose (lenderId) {
    setIsChoosing(false)
    onChange(lenderId)
  }

  return (
    <FieldFrame
      label={t`Lender (optional)`}
      hint={t`The thread then also shows in the loan checker. Leave it out if it could point to you.`}
    >
      <Row>
        {value
          ? <ChosenLender lenderId={value} onRemove={() => onChange(null)} />
          : <Chip icon={mdiBankOutline} onPress={() => setIsChoosing(true)}>{t`Name a lender`}</Chip>}
      </Row>
      {isChoosing && <LenderSheet onChoose={choose} onClose={() => setIsChoosing(false)} />}
    </FieldFrame>
  )
}
