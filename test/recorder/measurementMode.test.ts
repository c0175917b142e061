import { expect, test } from 'vitest'
import { findMismatch, measureRmsDb } from '../engine/support/samples'
import { generateSignal } from '../engine/support/signals'
import { INPUT_IDS, launchApp } from './RecorderApp'

const MODE_ON = { measurementModeDefault: true }
const ONE_SECOND = { frameCount: 48000, sampleRateHz: 48000, channels: 1 }
const START_MARKER = 0.75

/** A start marker, a quiet tone that steps up by 20 dB, and a sweep to 20 kHz. */
function getStepAndSweepSample(timeSeconds) {
  if (timeSeconds === 0) return START_MARKER
  if (timeSeconds >= 0.5)
    return 0.1 * Math.sin(2 * Math.PI * 20000 * (timeSeconds - 0.5) ** 2)
  return (
    (timeSeconds < 0.25 ? 0.01 : 0.1) *
    Math.sin(2 * Math.PI * 1000 * timeSeconds)
  )
}

test.each(['wav', 'flac', 'alac'])(
  'a 20 dB step and a sweep reach a %s file sample for sample',
  async (defaultContainer) => {
    const app = await launchApp(
      { phoneModel: 'ios', hasNoiseFloor: false },
      { ...MODE_ON, defaultContainer }
    )
    const samples = generateSignal(ONE_SECOND, getStepAndSweepSample)
    app.phone.playClip({ ...ONE_SECOND, samples })
    const recorded = await app.decodeTake(await app.recordTake(2000))
    const startIndex = recorded.indexOf(START_MARKER)
    expect(
      findMismatch(
        recorded.subarray(startIndex, startIndex + samples.length),
        samples
      )
    ).toBeNull()
  }
)

test('a 20 dB step reaches an AAC file as 20 dB', async () => {
  const app = await launchApp(
    { phoneModel: 'ios', sound: 'tone', toneLevelDbfs: -40 },
    { ...MODE_ON, defaultContainer: 'aac' }
  )
  await app.startTake()
  await app.phone.updateWorld({ toneLevelDbfs: -20 })
  await app.phone.fastForward(1000)
  const samples = await app.decodeTake(await app.stopTake())
  const quietDb = measureRmsDb(samples.subarray(12000, 36000))
  const loudDb = measureRmsDb(samples.subarray(-36000, -12000))
  expect(loudDb - quietDb).toBeCloseTo(20, 1)
})

test('each segment gets the verdict of its own route', async () => {
  const app = await launchApp(
    { hasEarbuds: true },
    { ...MODE_ON, selectedInputId: INPUT_IDS.earbuds }
  )
  await app.startTake()
  await app.unplugEarbuds()
  expect((await app.stopTake()).segments).toMatchObject([
    { verdict: { status: 'mayApply', reason: 'bluetooth' } },
    { verdict: { status: 'confirmed' } },
  ])
})

test.each([
  ['ideal', { status: 'confirmed' }],
  ['ios', { status: 'confirmed' }],
  ['android', { status: 'mayApply', reason: 'unsupported' }],
])(
  'a take on the %s phone stores the verdict %j',
  async (phoneModel, verdict) => {
    const app = await launchApp({ phoneModel }, MODE_ON)
    expect(await app.recordTake()).toMatchObject({
      measurementMode: true,
      segments: [{ verdict }],
    })
  }
)

test('a sound at -70 dBFS moves the meter, gains nothing and raises no alert', async () => {
  const app = await launchApp(
    {
      phoneModel: 'ios',
      sound: 'tone',
      toneLevelDbfs: -70,
      hasNoiseFloor: false,
    },
    MODE_ON
  )
  await app.startTake(5000)
  await expect
    .poll(() => app.takeInput.meter.getState().channels[0]?.peakDb)
    .toBeCloseTo(-70, 1)
  expect(measureRmsDb(await app.decodeTake(await app.stopTake()))).toBeCloseTo(
    -73,
    1
  )
  expect(app.toasts).toEqual([])
})

function launchWithMicConflict() {
  return launchApp(
    { phoneModel: 'ios', isUnprocessedBottomOnly: true },
    { ...MODE_ON, selectedInputId: INPUT_IDS.back }
  )
}

test('the chosen mic takes precedence over the mode, and the take is flagged', async () => {
  const app = await launchWithMicConflict()
  expect((await app.recordTake()).segments).toMatchObject([
    {
      inputName: 'Back mic',
      verdict: { status: 'mayApply', reason: 'micConflict' },
    },
  ])
})

test('a conflict between mic and mode offers both resolutions', async () => {
  const app = await launchWithMicConflict()
  await app.openRecordScreen()
  expect(app.notices[0].actions).toMatchObject([
    { changes: { selectedInputId: INPUT_IDS.bottom } },
    { type: 'leaveMeasurementMode' },
  ])
})

test('the mode takes precedence over built-in stereo', async () => {
  const app = await launchApp(
    { phoneModel: 'ios' },
    { ...MODE_ON, selectedInputId: INPUT_IDS.back, preferStereo: true }
  )
  await app.openRecordScreen()
  expect(app.notices[0].message).toContain('no stereo in measurement mode')
  expect(await app.recordTake()).toMatchObject({
    channels: 1,
    segments: [{ verdict: { status: 'confirmed' } }],
  })
})

test('a mic that the phone ignores in every mode leaves the mode confirmed', async () => {
  const app = await launchApp(
    { ignoredMic: 'back' },
    { ...MODE_ON, selectedInputId: INPUT_IDS.back }
  )
  expect((await app.recordTake()).segments[0].verdict).toEqual({
    status: 'confirmed',
  })
})

test('one capsule delivered twice is reported and left in stereo', async () => {
  const app = await launchApp({ phoneModel: 'android' }, { preferStereo: true })
  expect(await app.recordTake()).toMatchObject({
    channels: 2,
    statistics: { hasIdenticalChannels: true },
  })
})

test('a dead channel is stored with the take', async () => {
  const app = await launchApp(
    { hasInterface: true, isInterfaceRightOnly: true },
    { selectedInputId: INPUT_IDS.interface, preferStereo: true }
  )
  expect((await app.recordTake()).statistics.deadChannel).toBe('left')
})
