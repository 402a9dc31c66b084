const SMALLEST_BYTES = 2000
const FIRST_BYTES = 32_000
const LARGEST_BYTES = 500_000
const QUICK_MS = 3000
const SLOW_MS = 10_000

/** How many bytes a page may hold in one direction. It grows while the link keeps up, and shrinks when it does not. */
export function createPageSize () {
  let bytes = FIRST_BYTES
  let ceiling = LARGEST_BYTES
  const resize = wanted => { bytes = Math.round(Math.min(Math.max(wanted, SMALLEST_BYTES), ceiling)) }

  return {
    get: () => bytes,

    /** Runs the transfer of a page. One that `wasFull(answer)` says how much the link can carry. */
    async learnFrom (transfer, wasFull) {
      const startedAt = Date.now()
      try {
        const answer = await transfer()
        const tookMs = Date.now() - startedAt
        if (tookMs > SLOW_MS) resize(bytes / 2)
        else if (tookMs < QUICK_MS && wasFull(answer)) resize(bytes * (tookMs < QUICK_MS / 4 ? 4 : 2))
        return answer
      } catch (error) {
        resize(bytes / 4)
        throw error
      }
    },

    /** Something on the way refuses a page of this size, however good the link. */
    stayBelow (refusedBytes) {
      ceiling = Math.max(refusedBytes / 2, SMALLEST_BYTES)
      resize(bytes)
    }
  }
}

export const createPageSizes = () => ({ pull: createPageSize(), push: createPageSize() })
