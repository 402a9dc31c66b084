// Builds the web app into a package: one made by `npm pack`, or by installing from a git URL.
// npm also runs this after a plain install in a checkout, where `npm start` builds only when it must.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs'
import { join } from 'node:path'
import { installIfNeeded } from './install.js'

const { env } = process
const isOwnInstall = ['ci', 'install'].includes(env.npm_command) && env.npm_config_local_prefix === process.cwd()

/**
 * During `npm install -g GIT_URL`, npm replaces the package's folder with a link to its temporary clone,
 * and later deletes the clone with everything that it installed there. This puts the folder back.
 */
function restoreGlobalFolder () {
  const folder = join(env.npm_config_global_prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', env.npm_package_name)
  if (!existsSync(folder) || realpathSync(folder) !== process.cwd()) return
  unlinkSync(folder)
  mkdirSync(folder)
}

const isTemporaryGitClone = Boolean(env._PACOTE_NO_PREPARE_)
if (isTemporaryGitClone && env.npm_config_global === 'true') restoreGlobalFolder()

if (!isOwnInstall) {
  installIfNeeded({ withDevTools: false })
  const { buildWebIfStale } = await import('./buildWeb.js')
  await buildWebIfStale()
}
