import { memo } from 'react'
import { Drawing } from '../../../platform/Drawing'
import { DRAWINGS, NOBODY } from './drawings.js'

/** Decorative: the pseudonym always stands beside it. */
export const Avatar = memo(function Avatar ({ avatarKey, size = 40 }) {
  return <Drawing size={size} canvas={64} paths={(DRAWINGS[avatarKey] ?? NOBODY).paths} />
})
