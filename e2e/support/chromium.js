import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

function findChromium () {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)))
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync)
  if (!found) throw new Error('Chromium was not found. Install it (on Debian: apt-get install chromium) or set CHROMIUM_PATH.')
  return found
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update']
}
