const LOAD_TIMEOUT_MS = 8000
const LOAD_ATTEMPTS = 2

function loadInTime (sponsor) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, LOAD_TIMEOUT_MS, 'failed')
    sponsor.load().then(resolve).finally(() => clearTimeout(timer))
  })
}

/** Whether an unlock is earned: by a video watched to its end, or by one that twice fails to load. */
export async function earnUnlock (sponsor) {
  for (let attempt = 0; attempt < LOAD_ATTEMPTS; attempt++) {
    if (await loadInTime(sponsor) === 'completed') return await sponsor.show() === 'completed'
  }
  return true
}
