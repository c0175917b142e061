import { describe, expect, it } from 'vitest'
import { EngineError } from '@/services/EngineError'
import { generateNoise } from '../support/signals'
import {
  BACK_ROUTE,
  BOTTOM_ROUTE,
  createInputRequest,
  USB_ROUTE,
} from './support/ScriptedInputBackend'
import { startEngine, startMetering, waitUntil } from './support/startEngine'

const BOTTOM_REQUEST = createInputRequest(BOTTOM_ROUTE)

describe('openInput', () => {
  it('names the routed mic when the phone ignores the choice', async () => {
    const { engine, backend, waitForEvents } = startEngine()
    backend.forcedRoute = USB_ROUTE
    const { route } = await engine.openInput(BOTTOM_REQUEST)
    backend.streams[0].pushConstant(0.25, 50)

    expect(route).toEqual(USB_ROUTE)
    expect(await waitForEvents('levels', 1)).toMatchObject([{ portId: 'usb' }])
    expect(backend.requests).toEqual([BOTTOM_REQUEST])
  })

  it.each(['denied', 'inputUnavailable'])(
    'passes on the backend error "%s"',
    async (code) => {
      const { engine, backend } = startEngine()
      backend.openError = new EngineError(code, 'refused')

      await expect(engine.openInput(BOTTOM_REQUEST)).rejects.toMatchObject({
        code,
        message: 'refused',
      })
    }
  )

  it('rejects and releases a route with more than two channels', async () => {
    const { engine, backend } = startEngine()
    backend.forcedRoute = { ...USB_ROUTE, channels: 4 }

    await expect(engine.openInput(BOTTOM_REQUEST)).rejects.toMatchObject({
      code: 'inputUnavailable',
    })
    expect(backend.countOpenStreams()).toBe(0)
  })

  it('is cancelled by closeAllInputs, leaving no input open', async () => {
    const { engine, backend } = startEngine()
    const openError = engine.openInput(BOTTOM_REQUEST).catch((error) => error)
    backend.openDelay = openError
    await engine.closeAllInputs()

    expect(await openError).toMatchObject({ code: 'cancelled' })
    expect(backend.streams.map(({ isOpen }) => isOpen)).toEqual([false])
  })
})

describe('a metering stream', () => {
  it.each([
    ['stops', (sink) => sink.reportStreamStopped('dead object')],
    ['is interrupted', (sink) => sink.reportInterruption('call')],
    ['delivers no buffers', () => {}],
  ])('reopens under the same id when it %s', async (_cause, breakStream) => {
    const { stream, streamId, waitForEvents } = await startMetering(BACK_ROUTE)
    breakStream(stream.sink)

    expect(await waitForEvents('routeChanged', 2)).toMatchObject([
      { streamId, route: null },
      { streamId, route: BACK_ROUTE },
    ])
    expect(stream.isOpen).toBe(false)
  })

  it('is released when it is closed during a reopen', async () => {
    const { engine, backend, stream, streamId } = await startMetering()
    stream.sink.reportStreamStopped('dead object')
    await waitUntil(() => !stream.isOpen)
    await engine.closeInput(streamId)

    expect(backend.countOpenStreams()).toBe(0)
  })
})

describe('compareStreams', () => {
  const createNoise = (seed: number) =>
    generateNoise({ ...BOTTOM_ROUTE, frameCount: 24000, seed })
  const noise = createNoise(1)

  it.each([
    ['another signal', createNoise(2), 'distinct'],
    ['the same signal', noise, 'identical'],
    ['the same signal 80 ms ahead', noise.subarray(3840), 'identical'],
    ['silence', new Float32Array(24000), 'inconclusive'],
    ['too little audio', noise.subarray(0, 4800), 'inconclusive'],
  ])('classifies %s', async (_name, secondSamples, expected) => {
    const { engine, backend, streamId } = await startMetering()
    const second = await engine.openInput(createInputRequest(BACK_ROUTE))
    const comparison = engine.compareStreams(streamId, second.streamId)
    // Capture commands run in order, so the comparison has begun once this one is answered.
    await engine.getActiveTake()
    backend.streams[0].pushSamples(noise)
    backend.streams[1].pushSamples(secondSamples)

    expect(await comparison).toBe(expected)
  })
})
