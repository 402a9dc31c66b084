import { useAccount } from './useSession.js'

/** `{ get(path, query), post(path, body), put, patch, delete, socketUrl }` as the signed-in account. Calls throw ApiError. */
export const useApi = () => useAccount().api
