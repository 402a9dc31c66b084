import { startTestServer } from '../support/server.js'
import { testSharedPages } from '../support/sharedPageTests.js'

testSharedPages(startTestServer)
