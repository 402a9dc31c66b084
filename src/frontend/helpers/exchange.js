// `fetch` tells nothing of an upload's progress, so a body is given the time that the weakest usable link needs.
const SLOWEST_CHARACTERS_A_MS = 1

async function readText (response, onProgress) {
  if (!response.body) return response.text()
  const reader = response.body.getReader()
  const decoder = new TextDecoder()
  let text = ''
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onProgress()
    text += decoder.decode(chunk.value, { stream: true })
  }
  return text + decoder.decode()
}

/** The `{ status, text }` of an answer. It gives up only after `timeoutMs` in which nothing has moved. */
export async function exchange (url, request, timeoutMs) {
  const controller = new AbortController()
  let timer

  function waitFor (ms) {
    clearTimeout(timer)
    timer = setTimeout(() => controller.abort(), ms)
  }

  try {
    waitFor(timeoutMs + (request.body?.length ?? 0) / SLOWEST_CHARACTERS_A_MS)
    const response = await fetch(url, { ...request, signal: controller.signal })
    waitFor(timeoutMs)
    return { status: response.status, text: await readText(response, () => waitFor(timeoutMs)) }
  } finally {
    clearTimeout(timer)
  }
}
