import { describe, expect, it } from 'vitest'
import { decodeWithFfmpeg } from '../support/referenceTools'
import { findMismatch } from '../support/samples'
import { generateNoise, generateSignal, generateSine } from '../support/signals'
import { interleaveChannels } from './support/sampleRuns'
import {
  BOTTOM_ROUTE,
  EARBUDS_ROUTE,
  STEREO_ROUTE,
  USB_ROUTE,
} from './support/ScriptedInputBackend'
import { recordTake, startTake } from './support/startEngine'

const createNoise = (seed: number) =>
  generateNoise({ ...BOTTOM_ROUTE, frameCount: 5000, seed })

describe.each(['wav', 'flac', 'alac'])('a measurement in %s', (container) => {
  const options = { ...BOTTOM_ROUTE, frameCount: 48000 }
  const step = generateSignal(
    options,
    (time) => (time < 0.5 ? 0.05 : 0.5) * Math.sin(2 * Math.PI * 1000 * time)
  )
  const sweep = generateSignal(options, (time) =>
    Math.sin(2 * Math.PI * (10 + 11500 * time) * time)
  )

  it.each([
    ['a 20 dB step', step],
    ['a sweep from 10 Hz to 23 kHz', sweep],
  ])('keeps %s bit for bit', async (_name, samples) => {
    const { request } = await recordTake(samples, { format: { container } })

    const decoded = await decodeWithFfmpeg(request.audioPath)
    expect(findMismatch(decoded, samples)).toBeNull()
  })
})

describe('a source at another rate', () => {
  const createTone = (sampleRateHz: number) =>
    generateSine({
      sampleRateHz,
      channels: 1,
      frameCount: sampleRateHz,
      frequencyHz: 1000,
    })

  it.each([8000, 24000, 44100, 192000])(
    'keeps the pitch, phase and length of a tone at %i Hz',
    async (sampleRateHz) => {
      const { decodeAudio } = await recordTake(createTone(sampleRateHz), {
        route: { ...USB_ROUTE, sampleRateHz },
      })

      const decoded = await decodeAudio()
      const trimEdges = (samples) => samples.subarray(4800, -4800)
      expect(
        findMismatch(trimEdges(decoded), trimEdges(createTone(48000)), 1e-5)
      ).toBeNull()
    }
  )

  it('ends with its resampler tail exactly where the next segment starts', async () => {
    const { engine, backend, stream, decodeAudio } = await startTake({
      route: EARBUDS_ROUTE,
    })
    const noise = createNoise(1)
    stream.pushSamples(createTone(24000))
    backend.disconnectPort('earbuds')
    stream.changeRoute(BOTTOM_ROUTE)
    stream.pushSamples(noise)
    const { journal } = await engine.stopTake()

    expect(journal[1]).toMatchObject({ type: 'segment', frame: 48000 })
    const decoded = await decodeAudio()
    expect(findMismatch(decoded.subarray(48000), noise)).toBeNull()
  })
})

describe('a source with another channel count', () => {
  const channels = { left: createNoise(1), right: createNoise(2) }

  it.each(['left', 'right'])(
    'gives a mono file its %s channel, not a sum',
    async (monoSourceChannel) => {
      const { decodeAudio } = await recordTake(
        interleaveChannels(channels.left, channels.right),
        { route: STEREO_ROUTE, format: { channels: 1 }, monoSourceChannel }
      )

      const expected = channels[monoSourceChannel]
      expect(findMismatch(await decodeAudio(), expected)).toBeNull()
    }
  )

  it('fills both channels of a stereo file from mono', async () => {
    const { decodeAudio } = await recordTake(channels.left, {
      format: { channels: 2 },
    })

    const expected = interleaveChannels(channels.left, channels.left)
    expect(findMismatch(await decodeAudio(), expected)).toBeNull()
  })
})
