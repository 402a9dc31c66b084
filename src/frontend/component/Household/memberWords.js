import { t } from '@lingui/core/macro'

/** Who bought or added an item or made a trip, if that was someone else in the household. */
export function describeWhoDidIt ({ otherMember, bought = true }) {
  if (!otherMember) return undefined
  const { name } = otherMember
  if (bought) return name ? t`Bought by ${name}` : t`Bought by a former member`
  return name ? t`Added by ${name}` : undefined
}
