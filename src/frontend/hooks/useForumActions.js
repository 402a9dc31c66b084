import { useQueryClient } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useApi } from './useApi.js'

/** Turns `(api, client) => actions` into a hook whose actions keep their identity. Each action rejects with an ApiError. */
export const defineActions = describe => function useActions () {
  const api = useApi()
  const client = useQueryClient()
  return useMemo(() => describe(api, client), [api, client])
}

/** Shows `after` at once, and `before` again if the request fails. */
export async function optimistically ({ show, before, after, request }) {
  show(after)
  try {
    return await request()
  } catch (error) {
    show(before)
    throw error
  }
}
