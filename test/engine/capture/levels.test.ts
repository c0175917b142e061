import { describe, expect, it } from 'vitest'
import { SAMPLE_RATES_HZ } from '@/types/audioFormat'
import { runProgram, splitOptions } from '../support/runProgram'
import { getSampleBytes } from '../support/samples'
import { generateSine } from '../support/signals'
import { expandRuns } from './support/sampleRuns'
import {
  BOTTOM_ROUTE,
  STEREO_ROUTE,
  USB_ROUTE,
} from './support/ScriptedInputBackend'
import { startMetering } from './support/startEngine'

async function measureWithSox(samples: Float32Array, sampleRateHz: number) {
  const { stderr } = await runProgram(
    'sox',
    splitOptions(`-t f32 -r ${sampleRateHz} -c 1 - -n stats`),
    getSampleBytes(samples)
  )
  return {
    peakDb: Number(/Pk lev dB +(\S+)/.exec(stderr)[1]),
    rmsDb: Number(/RMS lev dB +(\S+)/.exec(stderr)[1]),
  }
}

const convertToDb = (amplitude: number) => 20 * Math.log10(amplitude)

describe('levels', () => {
  it.each(
    SAMPLE_RATES_HZ.flatMap((sampleRateHz) =>
      [0, -20, -45, -70, -90].map((levelDb) => ({ sampleRateHz, levelDb }))
    )
  )(
    'match sox within 0.1 dB at $levelDb dBFS and $sampleRateHz Hz',
    async ({ sampleRateHz, levelDb }) => {
      const route = { ...BOTTOM_ROUTE, sampleRateHz }
      const tone = generateSine({
        ...route,
        frameCount: sampleRateHz / 2,
        frequencyHz: 997,
        amplitude: 10 ** (levelDb / 20),
      })
      const { peakDb, rmsDb } = await measureWithSox(tone, sampleRateHz)
      const { stream, waitForEvents } = await startMetering(route)
      stream.pushSamples(tone)

      const events = await waitForEvents('levels', 10)
      const [{ peak, rms }] = events[9].channels
      expect(Math.abs(convertToDb(peak) - peakDb)).toBeLessThan(0.1)
      expect(Math.abs(convertToDb(rms) - rmsDb)).toBeLessThan(0.1)
    }
  )

  it.each([
    { spikeFrame: 0, expectedPeaks: [1, 0] },
    { spikeFrame: 2399, expectedPeaks: [1, 0] },
    { spikeFrame: 2400, expectedPeaks: [0, 1] },
  ])(
    'show a one-sample spike at frame $spikeFrame in its own 50 ms',
    async ({ spikeFrame, expectedPeaks }) => {
      const { stream, waitForEvents } = await startMetering()
      stream.pushSamples(new Float32Array(4800).with(spikeFrame, -1))

      const events = await waitForEvents('levels', 2)
      const peaks = events.map(({ channels }) => channels[0].peak)
      expect(peaks).toEqual(expectedPeaks)
    }
  )

  it('average the RMS over the last 300 ms', async () => {
    const { stream, waitForEvents } = await startMetering()
    stream.pushConstant(0.5, 300)
    stream.pushConstant(0, 300)

    const events = await waitForEvents('levels', 12)
    expect(events[8].channels[0].rms).toBeCloseTo(0.5 * Math.SQRT1_2, 6)
    expect(events[11].channels[0].rms).toBe(0)
  })

  it('measure each channel of a planar buffer', async () => {
    const { stream, waitForEvents } = await startMetering(STEREO_ROUTE)
    const planes = expandRuns([
      [0.5, 2400],
      [-0.125, 2400],
    ])
    stream.sink.pushPlanar(planes, STEREO_ROUTE)

    const [{ channels }] = await waitForEvents('levels', 1)
    expect(channels).toEqual([
      { peak: 0.5, rms: 0.5 },
      { peak: 0.125, rms: 0.125 },
    ])
  })

  it('never mix the samples of two ports', async () => {
    const { backend, stream, waitForEvents } = await startMetering(USB_ROUTE)
    stream.pushConstant(0.75, 70)
    backend.disconnectPort('usb')
    stream.changeRoute(BOTTOM_ROUTE)
    stream.pushConstant(0.125, 50)

    expect(await waitForEvents('levels', 3)).toMatchObject([
      { portId: 'usb', channels: [{ peak: 0.75, rms: 0.75 }] },
      { portId: 'usb', channels: [{ peak: 0.75, rms: 0.75 }] },
      { portId: 'bottom', channels: [{ peak: 0.125, rms: 0.125 }] },
    ])
  })

  it('ignore buffers until the route is confirmed', async () => {
    const { stream, waitForEvents } = await startMetering()
    stream.sink.reportRouteUnconfirmed()
    stream.pushConstant(0.75, 100)
    stream.changeRoute(BOTTOM_ROUTE)
    stream.pushConstant(0.25, 50)

    const [{ channels }] = await waitForEvents('levels', 1)
    expect(channels).toEqual([{ peak: 0.25, rms: 0.25 }])
  })

  it('stay finite when a driver delivers NaN and infinity', async () => {
    const { stream, waitForEvents } = await startMetering()
    stream.pushSamples(new Float32Array(2400).with(1, NaN).with(2, -Infinity))

    const [{ channels }] = await waitForEvents('levels', 1)
    expect(channels).toEqual([{ peak: 1, rms: expect.closeTo(0.02, 2) }])
  })
})
