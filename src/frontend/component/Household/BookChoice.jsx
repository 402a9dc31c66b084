import { msg, t } from '@lingui/core/macro'
import { useOpenBook } from '../../hooks/useGroceryList.js'
import { useHousehold } from '../../hooks/useHousehold.js'
import { Segments } from '../Common/index.js'

const BOOKS = [{ value: true, label: msg`Shared` }, { value: false, label: msg`Just mine` }]

/** Whether groceries go on the household's lists or the member's own. Someone with no household sees nothing. */
export function BookChoice () {
  const { membership } = useHousehold()
  const { isShared, choose } = useOpenBook()
  if (membership?.status !== 'active') return null
  return <Segments label={t`Whose list`} options={BOOKS} value={isShared} onChange={choose} />
}
