import { describe, expect, it } from 'vitest'
import { generateNoise } from '../support/signals'
import { expandRuns, interleaveChannels } from './support/sampleRuns'
import {
  BOTTOM_ROUTE,
  EARBUDS_ROUTE,
  STEREO_ROUTE,
} from './support/ScriptedInputBackend'
import { recordTake, startTake } from './support/startEngine'

const createNoise = (options = {}) =>
  generateNoise({
    ...BOTTOM_ROUTE,
    frameCount: 5000,
    amplitude: 0.5,
    ...options,
  })

const listClipFrames = ({ journal }) =>
  journal.filter(({ type }) => type === 'clip').map(({ frame }) => frame)

describe('the statistics', () => {
  const noise = createNoise()
  const silence = new Float32Array(noise.length)
  const NO_FINDINGS = {
    hasIdenticalChannels: false,
    deadChannel: null,
    has16BitSamplesIn24: false,
  }

  it.each([
    ['true stereo', noise, createNoise({ seed: 2 }), {}],
    ['digital silence', silence, silence, {}],
    ['identical channels', noise, noise, { hasIdenticalChannels: true }],
    ['channels that differ in one sample', noise, noise.with(4999, 0), {}],
    ['a dead left channel', silence, noise, { deadChannel: 'left' }],
    ['a dead right channel', noise, silence, { deadChannel: 'right' }],
    [
      '16 bits inside 24',
      createNoise({ bitDepth: 16 }),
      createNoise({ bitDepth: 16, seed: 2 }),
      { has16BitSamplesIn24: true },
    ],
  ])('describe %s', async (_name, left, right, findings) => {
    const { snapshot } = await recordTake(interleaveChannels(left, right), {
      route: STEREO_ROUTE,
    })

    expect(snapshot.statistics).toMatchObject({ ...NO_FINDINGS, ...findings })
  })

  it('do not call a stereo take identical after a fallback to mono', async () => {
    const { engine, backend, stream } = await startTake({ route: STEREO_ROUTE })
    stream.pushSamples(createNoise({ channels: 2 }))
    backend.disconnectPort('usb')
    stream.changeRoute(BOTTOM_ROUTE)
    stream.pushSamples(noise)

    expect((await engine.stopTake()).statistics).toMatchObject(NO_FINDINGS)
  })

  it('reach the journal file once a second when changed, and at the end', async () => {
    const { readJournalFile } = await recordTake(
      expandRuns([
        [0.125, 24000],
        [0.25, 120000],
        [0.5, 100],
      ])
    )

    expect(
      readJournalFile().filter(({ type }) => type === 'statistics')
    ).toMatchObject([
      { frame: 48000, statistics: { highestPeak: 0.25 } },
      { frame: 144100, statistics: { highestPeak: 0.5 } },
    ])
  })
})

describe('clip detection', () => {
  function createOverloads(startFrames: number[], value = 0.989, length = 3) {
    const samples = new Float32Array(startFrames.at(-1) + 100)
    for (const frame of startFrames) samples.fill(value, frame, frame + length)
    return samples
  }

  it.each([
    ['counts three samples at -0.1 dBFS', createOverloads([10]), [10]],
    ['counts negative samples', createOverloads([10], -1), [10]],
    ['ignores two samples', createOverloads([10], 1, 2), []],
    ['ignores samples below -0.1 dBFS', createOverloads([10], 0.988), []],
    ['follows a run across two blocks', createOverloads([4799]), [4799]],
    ['merges clips within 100 ms', createOverloads([0, 4700, 9400]), [0]],
    ['separates clips beyond 100 ms', createOverloads([0, 4900]), [0, 4900]],
  ])('%s', async (_name, samples, expectedFrames) => {
    const { snapshot } = await recordTake(samples)

    expect(listClipFrames(snapshot)).toEqual(expectedFrames)
    expect(snapshot.statistics.clipCount).toBe(expectedFrames.length)
  })

  it('does not join the samples of two channels into a run', async () => {
    const { snapshot } = await recordTake(createOverloads([0], 1, 4), {
      route: STEREO_ROUTE,
    })

    expect(snapshot.statistics).toMatchObject({ highestPeak: 1, clipCount: 0 })
  })

  it('counts every clip and journals the first 100', async () => {
    const { engine, stream, waitForEvents } = await startTake()
    for (let clipCount = 1; clipCount <= 120; clipCount++) {
      stream.pushSamples(createOverloads([9500]))
      if (clipCount % 20 === 0)
        await waitForEvents('takeProgress', 2 * clipCount)
    }
    const snapshot = await engine.stopTake()

    expect(snapshot.statistics.clipCount).toBe(120)
    expect(listClipFrames(snapshot)).toHaveLength(100)
  })
})

describe('silence detection', () => {
  it('raises after 3 s of exact zeros while the take goes on', async () => {
    const { engine, stream } = await startTake()
    stream.pushConstant(0, 3000)

    expect(await engine.getActiveTake()).toMatchObject({
      state: 'recording',
      journal: [{ type: 'segment' }, { type: 'silenceStarted' }],
    })
  })

  it('journals the exact span of the zeros', async () => {
    const samples = new Float32Array(160000).fill(0.25).fill(0, 1234, 156789)
    const { snapshot } = await recordTake(samples)

    expect(snapshot.journal.slice(1, -1)).toEqual([
      { type: 'silenceStarted', frame: 1234 },
      { type: 'silenceEnded', frame: 156789 },
    ])
  })

  it.each([
    ['just under 3 s of zeros', new Float32Array(143999), BOTTOM_ROUTE],
    ['zeros from Bluetooth', new Float32Array(96000), EARBUDS_ROUTE],
    [
      'a quiet room at -100 dBFS',
      createNoise({ frameCount: 192000, amplitude: 1e-5 }),
      BOTTOM_ROUTE,
    ],
  ])('raises nothing for %s', async (_name, samples, route) => {
    const { snapshot } = await recordTake(samples, { route })

    expect(snapshot.journal.slice(1, -1)).toEqual([])
  })
})
