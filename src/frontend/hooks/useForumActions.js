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

/**
 * Posts a draft under its own id, so that a retry posts once. If an earlier try did arrive and
 * the draft was changed since, the server answers with the old words, so the change is sent as an edit.
 */
export async function postOnce (api, path, fields, { isRetry, editable }) {
  const posted = await api.post(path, fields)
  if (!isRetry || editable.every(name => (posted[name] ?? null) === (fields[name] ?? null))) return posted
  return api.patch(`${path}/${posted.id}`, Object.fromEntries(editable.map(name => [name, fields[name]])))
}
