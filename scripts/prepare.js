// Builds the web app into a package: one made by `npm pack`, or by installing from a git URL.
// npm also runs this after a plain install in a checkout, where `npm start` builds only when it must.
import { installIfNeeded } from './install.js'

const isOwnInstall = ['ci', 'install'].includes(process.env.npm_command) && process.env.npm_config_local_prefix === process.cwd()

if (!isOwnInstall) {
  installIfNeeded({ withDevTools: false })
  const { buildWebIfStale } = await import('./buildWeb.js')
  await buildWebIfStale()
}
