import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import { createRoute } from '../../../test/support/createRoute'
import { createInputReport } from './createInputReport'

const { t } = createI18n(['en'])

function getReportRow(fact, routeChanges) {
  const choice = {
    input: { name: 'Bottom mic' },
    format: { sampleRateHz: 48000, channels: 1 },
    measurementMode: true,
  }
  const input = { choice, route: createRoute(routeChanges) }
  return createInputReport(t, input, 'Bottom mic').find(
    (row) => row.fact === fact
  )
}

test('an effect that the system does not report is unknown, not off', () => {
  expect(getReportRow('gainControl', { gainControl: null }).granted).toBeNull()
})

test('an effect left on is marked as refused', () => {
  expect(getReportRow('gainControl', { gainControl: true })).toMatchObject({
    asked: 'Off',
    granted: 'On',
    isRefused: true,
  })
})

test('resampling by the system shows both rates', () => {
  expect(getReportRow('rate', { hardwareSampleRateHz: 44100 }).granted).toBe(
    '44.1 kHz, converted to 48 kHz'
  )
})

test('an unknown system mode is shown as the system gave it', () => {
  expect(getReportRow('mode', { systemMode: 'voiceChat' }).granted).toBe(
    'voiceChat'
  )
})
