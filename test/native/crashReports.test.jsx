import Bugsnag from '@bugsnag/expo'
import { reportCrash, startCrashReports } from '../../src/frontend/platform/crashReports'

// The real notifier builds the report. Only its delivery is a stand-in, so nothing leaves this machine.
jest.mock('@bugsnag/expo', () => jest.requireActual('@bugsnag/expo'))
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSend, sendSession: mockSend }))
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem () {} }))
const mockSend = jest.fn()

test('nothing starts without a key, and a report holds no amount, name, address or device id', async () => {
  startCrashReports()
  reportCrash(new Error('Before there is a key'))
  expect(Bugsnag.isStarted()).toBe(false)

  process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0'.repeat(32)
  startCrashReports()
  Bugsnag.leaveBreadcrumb('Paid Aling Nena')
  reportCrash(new RangeError('Aling Nena is owed ₱1,975.28\n  at 12 Mabini Street, 09171234567:1'))
  await jest.advanceTimersByTimeAsync(100)

  expect(mockSend).toHaveBeenCalledTimes(1)
  const report = JSON.stringify(mockSend.mock.calls[0][0])
  const [event] = JSON.parse(report).events
  expect(event.exceptions[0].errorClass).toBe('RangeError')
  expect(report).toContain('crashReports.test.jsx')
  expect(report).not.toMatch(/Nena|1,975|Mabini|09171234567/)
  expect([event.device.id, event.user.id, event.session]).toEqual([undefined, undefined, undefined])
})
