import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { devNull } from 'node:os'
import { join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { PROJECT_DIR, WEB_DIR } from '../src/backend/config.js'
import { LANGUAGES, workerFileFor } from '../src/locales/languages.js'

// Servers that start together each build in a folder of their own.
const UNFINISHED = `${WEB_DIR}.unfinished-${process.pid}`
const STAMP = `${WEB_DIR}.stamp`
const SOURCES = [
  'App.jsx', 'index.js', 'app.config.js', 'babel.config.cjs', 'lingui.config.cjs', 'metro.config.cjs', 'package.json', 'package-lock.json',
  'assets', 'plugins', 'public', 'scripts/buildWeb.js', 'src/frontend', 'src/locales', 'src/shared'
]

function filesUnder (path) {
  return statSync(path).isDirectory() ? readdirSync(path).sort().flatMap(name => filesUnder(join(path, name))) : [path]
}

function fingerprintSources () {
  const hash = createHash('sha256')
  // npm leaves the lock file out of a package.
  const present = SOURCES.map(source => join(PROJECT_DIR, source)).filter(existsSync)
  for (const file of present.flatMap(filesUnder)) {
    if (!file.endsWith('.test.js')) hash.update(relative(PROJECT_DIR, file)).update(readFileSync(file))
  }
  return hash.digest('hex')
}

const isBuiltFrom = fingerprint => existsSync(WEB_DIR) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint

function exportApp () {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli')
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', UNFINISHED], {
    cwd: PROJECT_DIR,
    stdio: ['ignore', 'ignore', 'inherit'],
    // Expo would otherwise keep a log in the project's folder, which an installed package may not write to.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', LOG_EVENTS: devNull }
  })
}

async function addServiceWorker (language) {
  const { generateSW } = await import('workbox-build')
  await generateSW({
    globDirectory: UNFINISHED,
    globPatterns: ['**/*.{html,js,svg,ttf}', 'manifest.json'],
    // Also replaces Workbox's default, which would skip the PDF font under assets/node_modules.
    globIgnores: [
      'service-worker*',
      ...Object.keys(LANGUAGES).filter(other => other !== language).map(other => `_expo/**/${other}-*.js`)
    ],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // These names hold a hash of their content, so the browser's own copy is good.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    swDest: join(UNFINISHED, workerFileFor(language)),
    importScripts: ['/reminder-taps.js', '/former-version.js'],
    runtimeCaching: [{
      urlPattern: /\/(_expo|assets)\/.*\.(js|ttf)$/,
      handler: 'CacheFirst',
      options: { cacheName: 'former-version' }
    }],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|privacy|delete-account)\/?(\?|$)/],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false
  })
}

async function compress (file) {
  const content = readFileSync(file)
  writeFileSync(`${file}.gz`, await promisify(gzip)(content))
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }))
}

/** Builds the browser app into WEB_DIR, unless it was built from these very sources. */
export async function buildWebIfStale () {
  const fingerprint = fingerprintSources()
  if (isBuiltFrom(fingerprint)) return

  console.log('Building the app. The first build takes a minute or two.')
  try {
    exportApp()
    for (const language of Object.keys(LANGUAGES)) await addServiceWorker(language)
    await Promise.all(filesUnder(UNFINISHED).filter(file => /\.(js|ttf)$/.test(file)).map(compress))
    if (isBuiltFrom(fingerprint)) return
    rmSync(WEB_DIR, { recursive: true, force: true })
    renameSync(UNFINISHED, WEB_DIR)
    writeFileSync(STAMP, fingerprint)
  } finally {
    rmSync(UNFINISHED, { recursive: true, force: true })
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildWebIfStale()
