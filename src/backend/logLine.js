/** Text for the log, with the time at the start of each line. */
export function logLine (text) {
  const time = new Date().toISOString()
  return text.replace(/^/gm, `${time} `)
}
