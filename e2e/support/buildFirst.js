export { buildWebIfStale as default } from '../../scripts/buildWeb.js'
