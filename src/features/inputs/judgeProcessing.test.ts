import { expect, test } from 'vitest'
import { createRoute } from '../../../test/support/createRoute'
import { judgeProcessing } from './judgeProcessing'

const UNREPORTED_EFFECTS = {
  gainControl: null,
  noiseSuppression: null,
  echoCancellation: null,
  otherEffects: null,
}
const ANDROID_UNPROCESSED = {
  systemMode: 'unprocessed',
  supportsUnprocessed: true,
}

test('the verdict is off when the mode was not asked for', () => {
  expect(judgeProcessing(createRoute(), false)).toEqual({ status: 'off' })
})

test.each([
  ['the iOS measurement mode', UNREPORTED_EFFECTS],
  ['a supported Android source with every effect off', ANDROID_UNPROCESSED],
  ['a cardioid USB mic', { portKind: 'usb', polarPattern: 'cardioid' }],
])('%s is confirmed', (_description, changes) => {
  expect(judgeProcessing(createRoute(changes), true)).toEqual({
    status: 'confirmed',
  })
})

test.each([
  [{ portKind: 'bluetooth' }, 'bluetooth'],
  [{ systemMode: 'unprocessed', supportsUnprocessed: false }, 'unsupported'],
  [{ systemMode: 'default' }, 'modeRefused'],
  [{ systemMode: null }, 'notReported'],
  [{ systemMode: 'unprocessed' }, 'notReported'],
  [{ ...ANDROID_UNPROCESSED, gainControl: null }, 'notReported'],
  [{ ...ANDROID_UNPROCESSED, noiseSuppression: true }, 'effectsActive'],
  [{ polarPattern: 'stereo' }, 'directionalPattern'],
])('a route with %j is flagged as %s', (changes, reason) => {
  expect(judgeProcessing(createRoute(changes), true)).toEqual({
    status: 'mayApply',
    reason,
  })
})

test('a mode given up for the chosen mic has that reason', () => {
  const route = createRoute({ systemMode: 'default' })
  expect(judgeProcessing(route, true, true).reason).toBe('micConflict')
})
