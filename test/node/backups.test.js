import { testBackups } from '../support/backupTests.js'
import { scratchFolder } from '../support/scratch.js'

testBackups(() => ({ DATA_DIR: scratchFolder() }))
