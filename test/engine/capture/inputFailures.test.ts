import { describe, expect, it } from 'vitest'
import { listRuns } from './support/sampleRuns'
import {
  BACK_ROUTE,
  BOTTOM_ROUTE,
  USB_ROUTE,
} from './support/ScriptedInputBackend'
import { startTake, waitUntil } from './support/startEngine'

describe('a stream that stops during a take', () => {
  it('is reopened on the same mic after failed attempts, with the gap', async () => {
    const { engine, backend, stream, waitForEvents } = await startTake({
      route: BACK_ROUTE,
    })
    backend.openError = new Error('busy')
    stream.pushConstant(0.25, 100)
    stream.sink.reportStreamStopped('dead object')
    await waitUntil(() => backend.requests.length >= 3)
    backend.openError = undefined
    await waitForEvents('routeChanged', 2)
    backend.streams[1].pushConstant(0.5, 100)
    const { journal, frameCount } = await engine.stopTake()

    expect(frameCount).toBe(9600)
    expect(journal[1]).toMatchObject({ frame: 4800, route: BACK_ROUTE })
    expect(journal[1].gapMs).toBeGreaterThan(200)
  })

  it('falls back to the default mic when its port is gone', async () => {
    const { backend, stream, waitForEvents } = await startTake({
      route: USB_ROUTE,
    })
    backend.disconnectPort('usb')
    stream.sink.reportStreamStopped('unplugged')

    const events = await waitForEvents('routeChanged', 2)
    expect(events[1].route).toEqual(BOTTOM_ROUTE)
    expect(backend.requests[1]).toEqual({ ...backend.requests[0], portId: '' })
  })

  it('is marked active again once reopened', async () => {
    const { backend, stream } = await startTake()
    stream.sink.reportStreamStopped('dead object')
    await waitUntil(() => backend.streams[1]?.takeActiveCalls.length)

    expect(backend.streams[1].takeActiveCalls).toEqual([true])
  })

  it('interrupts the take with inputLost when reopening keeps failing', async () => {
    const { engine, backend, stream, waitForEntry } = await startTake()
    backend.openError = new Error('refused in the background')
    stream.sink.reportStreamStopped('configuration change')

    expect((await waitForEntry('interrupted')).reason).toBe('inputLost')
    expect((await engine.getActiveTake()).state).toBe('interrupted')
  })

  it('interrupts the take when each new stream stops before its first buffer', async () => {
    const { engine, backend } = await startTake()
    await waitUntil(async () => {
      backend.streams.at(-1).sink.reportStreamStopped('dead object')
      return (await engine.getActiveTake()).state !== 'recording'
    })

    const { journal } = await engine.getActiveTake()
    expect(journal.at(-1).reason).toBe('inputLost')
  })
})

describe('a stream that delivers no buffers', () => {
  it('raises noBuffers, is reopened, and has its gap journalled once', async () => {
    const { engine, backend, stream, waitForEvents } = await startTake()
    stream.pushConstant(0.25, 100)
    await waitForEvents('routeChanged', 2)
    backend.streams[1].pushConstant(0.5, 100)
    const { journal } = await engine.stopTake()

    expect(journal.slice(1)).toMatchObject([
      { type: 'noBuffers', frame: 4800 },
      { type: 'gap', frame: 4800, cause: 'noBuffers' },
      { type: 'stopped', frame: 9600 },
    ])
    expect(journal[2].durationMs).toBeGreaterThan(1900)
  })
})

describe('an interruption', () => {
  it.each(['call', 'alarm', 'silenced', 'system'])(
    'with the reason "%s" stops the frame count',
    async (reason) => {
      const { engine, stream } = await startTake()
      stream.pushConstant(0.25, 100)
      stream.sink.reportInterruption(reason)
      stream.pushConstant(0, 100)

      expect(await engine.getActiveTake()).toMatchObject({
        state: 'interrupted',
        frameCount: 4800,
        journal: [
          { type: 'segment' },
          { type: 'interrupted', frame: 4800, reason },
        ],
      })
    }
  )

  it('resumes after the earlier audio, with one marker', async () => {
    const { engine, backend, stream, decodeAudio } = await startTake()
    stream.pushConstant(0.25, 100)
    stream.sink.reportInterruption('call')
    stream.sink.reportStreamStopped('session deactivated')
    await Promise.all([engine.resumeTake(), engine.resumeTake()])
    backend.streams[1].pushConstant(0.5, 100)
    const { journal } = await engine.stopTake()

    const types = journal.map(({ type }) => type)
    expect(types).toEqual(['segment', 'interrupted', 'resumed', 'stopped'])
    expect(listRuns(await decodeAudio())).toEqual([
      [0.25, 4800],
      [0.5, 4800],
    ])
  })

  it('stays resumable after the input refuses to reopen', async () => {
    const { engine, backend, stream } = await startTake()
    stream.sink.reportInterruption('call')
    backend.openError = new Error('the call holds the input')
    await expect(engine.resumeTake()).rejects.toMatchObject({
      code: 'inputUnavailable',
    })
    expect((await engine.getActiveTake()).state).toBe('interrupted')

    backend.openError = undefined
    expect((await engine.resumeTake()).state).toBe('recording')
  })
})
