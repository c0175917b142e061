import { expect, test } from 'vitest'
import { measureRmsDb } from '../engine/support/samples'
import { INPUT_IDS, launchApp, PHONE_MODELS } from './RecorderApp'

async function listNoticeMessages(world, settings) {
  const app = await launchApp(world, settings)
  await app.openRecordScreen()
  return app.notices.map(({ message }) => message)
}

test('a request that is granted in full raises no notice', async () => {
  expect(
    await listNoticeMessages({}, { measurementModeDefault: true })
  ).toEqual([])
})

test('the substitute for an absent mic is named', async () => {
  expect(
    await listNoticeMessages({}, { selectedInputId: INPUT_IDS.earbuds })
  ).toEqual(['Earbuds is not connected. Bottom mic records instead.'])
})

test('a routed mic that differs from the chosen one is named', async () => {
  const world = { hasHeadset: true, ignoredMic: 'headset' }
  expect(
    await listNoticeMessages(world, { selectedInputId: INPUT_IDS.headset })
  ).toEqual(['The phone is using Bottom mic instead of Headset.'])
})

test('a take is labelled by the routed mic, not the chosen one', async () => {
  const app = await launchApp(
    { ignoredMic: 'back' },
    { selectedInputId: INPUT_IDS.back }
  )
  expect(await app.recordTake()).toMatchObject({
    initialInputId: INPUT_IDS.bottom,
    segments: [{ inputName: 'Bottom mic' }],
  })
})

test.each(PHONE_MODELS)(
  'on the %s phone, the route and level of the earbuds show before Record',
  async (phoneModel) => {
    const app = await launchApp(
      {
        phoneModel,
        hasEarbuds: true,
        sound: 'tone',
        toneLevelDbfs: -6,
        soundPosition: 'earbuds',
      },
      { selectedInputId: INPUT_IDS.earbuds }
    )
    await app.openRecordScreen()
    expect(app.takeInput.input.route.portName).toBe('Earbuds')
    await expect
      .poll(() => app.takeInput.meter.getState().channels[0]?.peakDb)
      .toBeCloseTo(-6, 0)
  }
)

test('AAC in measurement mode is called lossy', async () => {
  const settings = { measurementModeDefault: true, defaultContainer: 'aac' }
  expect(await listNoticeMessages({}, settings)).toEqual([
    expect.stringContaining('AAC is lossy'),
  ])
})

test.each(['ios', 'android'])(
  '96 kHz on the %s phone records at 48 kHz, with a note and a toast',
  async (phoneModel) => {
    const app = await launchApp({ phoneModel }, { defaultSampleRateHz: 96000 })
    const notes =
      'The mic does not run at 96 kHz. The file is 48 kHz, the nearest rate.'
    expect(await app.recordTake()).toMatchObject({ sampleRateHz: 48000, notes })
    expect(app.toasts).toMatchObject([{ message: notes, isSilent: true }])
  }
)

test('an interface at 44.1 kHz is reopened at that rate instead of being resampled', async () => {
  const app = await launchApp(
    { phoneModel: 'android', hasInterface: true, interfaceSampleRateHz: 44100 },
    { selectedInputId: INPUT_IDS.interface }
  )
  await app.openRecordScreen()
  expect(app.takeInput.input).toMatchObject({
    route: { sampleRateHz: 44100 },
    format: { sampleRateHz: 44100 },
  })
})

test('the take of an interface at 44.1 kHz states its rate', async () => {
  const app = await launchApp(
    { phoneModel: 'android', hasInterface: true, interfaceSampleRateHz: 44100 },
    { selectedInputId: INPUT_IDS.interface }
  )
  expect(await app.recordTake()).toMatchObject({
    sampleRateHz: 44100,
    notes:
      'The mic does not run at 48 kHz. The file is 44.1 kHz, the nearest rate.',
  })
})

test('mono AAC at 320 kbps stores the bitrate that the encoder grants', async () => {
  const app = await launchApp(
    {},
    { defaultContainer: 'aac', defaultBitrateKbps: 320 }
  )
  expect(await app.recordTake()).toMatchObject({
    bitrateKbps: 256,
    notes: expect.stringContaining('The file is 256 kbps'),
  })
})

test('one tap moves a mono take to the channel that carries the sound', async () => {
  const app = await launchApp(
    {
      hasInterface: true,
      isInterfaceRightOnly: true,
      sound: 'tone',
      soundPosition: 'interface',
    },
    { selectedInputId: INPUT_IDS.interface, defaultSampleRateHz: 96000 }
  )
  await app.openRecordScreen()
  await expect
    .poll(() => app.notices[0]?.message)
    .toContain('on the right channel')
  await app.updateSettings(app.notices[0].actions[0].changes)
  const samples = await app.decodeTake(await app.recordTake())
  expect(measureRmsDb(samples)).toBeCloseTo(-23, 1)
})

test('a tap on Record while the input is still opening starts the take', async () => {
  const app = await launchApp({ phoneModel: 'ios' })
  const closeScreen = app.stores.inputs.addConsumer('recordScreen')
  const start = app.recorder.startTake()
  closeScreen()
  await start
  expect(app.recorder.phase).toBe('recording')
})

test('Record tries a mic again that had failed to open', async () => {
  const app = await launchApp({ failingMic: 'bottom' })
  app.stores.inputs.addConsumer('recordScreen')
  await expect
    .poll(() => app.takeInput.errorMessage)
    .toContain('could not be opened')
  await app.phone.updateWorld({ failingMic: null })
  await app.recorder.startTake()
  expect(app.recorder.phase).toBe('recording')
})

test('Record refuses to start below 50 MB and leaves no take', async () => {
  const app = await launchApp({ freeBytes: 40e6 })
  await app.recorder.startTake()
  expect(app.toastText).toContain('not enough free space')
  expect(app.takes).toEqual([])
})
