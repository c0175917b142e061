import { describe, expect, test } from 'vitest'
import {
  measurePeaksDbfs,
  openMic,
  startEngine,
  waitForRoute,
} from './simulatedInputs'

const QUIET_TONE = { sound: 'tone', toneLevelDbfs: -30 }

async function compareBottomAndBack(engine) {
  const bottom = await openMic(engine, 'bottom')
  const back = await openMic(engine, 'back')
  expect(back.route.portPosition).toBe('back')
  return engine.compareStreams(bottom.streamId, back.streamId)
}

test.each(['ideal', 'ios', 'android'])(
  'the %s phone falls back to the bottom mic when earbuds disconnect',
  async (phoneModel) => {
    const { phone, engine } = startEngine({ phoneModel, hasEarbuds: true })
    const { route } = await openMic(engine, 'Earbuds')
    expect(route.hardwareSampleRateHz).toBe(24000)

    await phone.updateWorld({ hasEarbuds: false })

    expect(await waitForRoute(engine)).toMatchObject({
      portPosition: 'bottom',
      hardwareSampleRateHz: 48000,
    })
  }
)

describe('the ideal phone', () => {
  test('grants unprocessed stereo at 96 kHz', async () => {
    const { engine } = startEngine()

    const format = { sampleRateHz: 96000, channels: 2 }
    const { route } = await openMic(engine, 'back', format)

    expect(route).toMatchObject({ ...format, systemMode: 'unprocessed' })
  })

  test('delivers distinct samples to two streams', async () => {
    const { engine } = startEngine()

    expect(await compareBottomAndBack(engine)).toBe('distinct')
  })
})

describe('the iPhone-like phone', () => {
  const phoneModel = 'ios'

  test('refuses a second stream', async () => {
    const { engine } = startEngine({ phoneModel })
    await openMic(engine, 'bottom')

    await expect(openMic(engine, 'back')).rejects.toThrow('maxOpenStreams')
  })

  test('runs at 48 kHz when 96 kHz is requested', async () => {
    const { engine } = startEngine({ phoneModel })

    const { route } = await openMic(engine, 'back', { sampleRateHz: 96000 })

    expect(route.sampleRateHz).toBe(48000)
  })

  test.each([
    { name: 'back', unprocessed: false, channels: 2 },
    { name: 'back', unprocessed: true, channels: 1 },
    { name: 'bottom', unprocessed: false, channels: 1 },
  ])(
    'grants $channels of 2 channels on $name with unprocessed $unprocessed',
    async ({ name, unprocessed, channels }) => {
      const { engine } = startEngine({ phoneModel })

      const request = { channels: 2, unprocessed }
      const { route } = await openMic(engine, name, request)

      expect(route.channels).toBe(channels)
    }
  )

  test('applies automatic gain only outside measurement mode', async () => {
    const { engine } = startEngine({ phoneModel, ...QUIET_TONE })

    const processed = { unprocessed: false }
    expect(await measurePeaksDbfs(engine, 'bottom')).toEqual([-30])
    expect(await measurePeaksDbfs(engine, 'bottom', processed)).toEqual([-9])
  })

  test('refuses to open an input while locked', async () => {
    const { engine } = startEngine({ phoneModel, isLocked: true })

    await expect(openMic(engine, 'bottom')).rejects.toThrow('background')
  })
})

describe('the Android-like phone', () => {
  const phoneModel = 'android'

  test('delivers the same samples to two streams', async () => {
    const { engine } = startEngine({ phoneModel })

    expect(await compareBottomAndBack(engine)).toBe('identical')
  })

  test('refuses unprocessed input', async () => {
    const { engine } = startEngine({ phoneModel })

    const { route } = await openMic(engine, 'bottom')

    expect(route).toMatchObject({
      systemMode: 'voiceRecognition',
      supportsUnprocessed: false,
    })
  })

  test('stays on a headset when a built-in mic is requested', async () => {
    const { engine } = startEngine({ phoneModel, hasHeadset: true })

    const { route } = await openMic(engine, 'back')

    expect(route.portKind).toBe('wiredHeadset')
  })

  test('gives a reconnected accessory a new port id', async () => {
    const { phone, engine } = startEngine({ phoneModel, hasHeadset: true })
    const firstPort = (await engine.listInputs()).ports.at(-1)

    await phone.updateWorld({ hasHeadset: false })
    await phone.updateWorld({ hasHeadset: true })

    const secondPort = (await engine.listInputs()).ports.at(-1)
    expect(secondPort.portName).toBe(firstPort.portName)
    expect(secondPort.portId).not.toBe(firstPort.portId)
  })
})
