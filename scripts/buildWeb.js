import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

const ROOT = fileURLToPath(new URL('..', import.meta.url))
const BUILT = join(ROOT, 'dist/web')
const UNFINISHED = join(ROOT, 'dist/unfinished')
const STAMP = join(ROOT, 'dist/web.stamp')
const SOURCES = [
  'App.jsx', 'index.js', 'app.config.js', 'babel.config.cjs', 'metro.config.cjs', 'package.json',
  'assets', 'plugins', 'public', 'src/frontend', 'src/shared'
]

function filesUnder (path) {
  return statSync(path).isDirectory() ? readdirSync(path).sort().flatMap(name => filesUnder(join(path, name))) : [path]
}

function fingerprintSources () {
  const hash = createHash('sha256')
  for (const file of SOURCES.flatMap(source => filesUnder(join(ROOT, source)))) {
    if (!file.endsWith('.test.js')) hash.update(relative(ROOT, file)).update(readFileSync(file))
  }
  return hash.digest('hex')
}

function exportApp () {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli')
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', UNFINISHED], {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  })
}

async function addServiceWorker () {
  const { generateSW } = await import('workbox-build')
  await generateSW({
    globDirectory: UNFINISHED,
    globPatterns: ['**/*.{html,js,svg,ttf}', 'manifest.json'],
    // The PDF font is exported under assets/node_modules, which would be skipped.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // These names hold a hash of their content, so the browser's own copy is good.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    swDest: join(UNFINISHED, 'service-worker.js'),
    importScripts: ['/reminder-taps.js', '/former-version.js'],
    runtimeCaching: [{ urlPattern: /\/(_expo|assets)\/.*\.(js|ttf)$/, handler: 'CacheFirst', options: { cacheName: 'former-version' } }],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health$/],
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

/** Builds the browser app into dist/web, unless it was built from these very sources. */
export async function buildWebIfStale () {
  const fingerprint = fingerprintSources()
  if (existsSync(BUILT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint) return

  console.log('Building the app. The first build takes a minute or two.')
  exportApp()
  await addServiceWorker()
  await Promise.all(filesUnder(UNFINISHED).filter(file => /\.(js|ttf)$/.test(file)).map(compress))
  rmSync(BUILT, { recursive: true, force: true })
  renameSync(UNFINISHED, BUILT)
  writeFileSync(STAMP, fingerprint)
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildWebIfStale()
