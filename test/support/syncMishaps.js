import assert from 'node:assert/strict'
import { mock } from 'node:test'

export const pick = (choices, number) => choices[number % choices.length]

const GARBLINGS = [
  () => '',
  () => '{"ok":true}',
  text => text.slice(0, text.length >> 1),
  text => text.replace(/"results":\[/, '"results":[{"id":"other","outcome":"saved"},'),
  text => text.replaceAll('"data"', '"dat"').replace('"latest"', '"late"')
]

/** Steps of a property test, each `(phone, { number })`: the ways in which a sync can go, well or badly. */
export const SYNCS_AND_MISHAPS = {
  sync: phone => phone.sync(),
  syncInSmallPages: phone => phone.sync({ pageSize: 2 }),
  loseAnswer: phone => phone.syncLosingAnswer(),
  async garbleAnswer (phone, { number }) {
    const realFetch = fetch
    const garbled = async (...request) => new Response(pick(GARBLINGS, number >> 1)(await (await realFetch(...request)).text()))
    const { mock: fetching } = mock.method(globalThis, 'fetch')
    fetching.mockImplementationOnce(garbled, number % 2)
    await phone.sync().catch(error => assert.ok(error.unreachable, error)).finally(() => fetching.restore())
  },
  async closeMidSync (phone, { number }) {
    phone.disk.writesLeft = number % 4
    await phone.sync().catch(error => assert.match(error.message, /could not store/))
    await phone.restart()
    phone.disk.writesLeft = Infinity
  },
  restart: phone => phone.restart()
}
