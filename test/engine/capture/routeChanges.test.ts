import { describe, expect, it } from 'vitest'
import { createRandom } from '../support/signals'
import { listRuns } from './support/sampleRuns'
import {
  BACK_ROUTE,
  BOTTOM_ROUTE,
  USB_ROUTE,
} from './support/ScriptedInputBackend'
import { startTake, waitUntil } from './support/startEngine'

const listSegments = ({ journal }) =>
  journal.filter(({ type }) => type === 'segment')

describe('a route change during a take', () => {
  it('opens a segment at the exact frame and loses nothing', async () => {
    const { engine, backend, stream, decodeAudio } = await startTake({
      route: USB_ROUTE,
    })
    stream.pushSamples(new Float32Array(1234).fill(0.25))
    backend.disconnectPort('usb')
    stream.changeRoute(BOTTOM_ROUTE)
    stream.pushSamples(new Float32Array(567).fill(0.5))

    expect(listSegments(await engine.stopTake())).toMatchObject([
      { frame: 0, route: USB_ROUTE },
      { frame: 1234, route: BOTTOM_ROUTE },
    ])
    expect(listRuns(await decodeAudio())).toEqual([
      [0.25, 1234],
      [0.5, 567],
    ])
  })

  it('positions each of 300 changes of one field exactly', async () => {
    const { engine, host, stream } = await startTake()
    const random = createRandom(7)
    const expectedSegments = []
    let frame = 0
    for (let index = 0; index < 300; index++) {
      const route = { ...BOTTOM_ROUTE, gainControl: index % 2 === 1 }
      const frameCount = 1 + Math.floor(2000 * random())
      stream.changeRoute(route)
      stream.pushSamples(new Float32Array(frameCount).fill(0.25))
      await host.flushMessages()
      expectedSegments.push({ frame, route })
      frame += frameCount
    }

    expect(listSegments(await engine.stopTake())).toMatchObject(
      expectedSegments
    )
  })

  it('opens no segment when the same route is reported again', async () => {
    const { engine, stream } = await startTake()
    stream.pushConstant(0.25, 10)
    stream.changeRoute(BOTTOM_ROUTE)
    stream.pushConstant(0.25, 10)

    expect(listSegments(await engine.stopTake())).toHaveLength(1)
  })

  it('counts buffers of an unconfirmed format as the gap', async () => {
    const { engine, stream } = await startTake()
    const fasterRoute = { ...BOTTOM_ROUTE, sampleRateHz: 96000 }
    stream.pushConstant(0.25, 100)
    stream.sink.pushInterleaved(new Float32Array(144000), fasterRoute)
    stream.changeRoute(fasterRoute)
    stream.pushConstant(0.25, 100)
    const snapshot = await engine.stopTake()

    expect(snapshot.frameCount).toBe(9600)
    expect(listSegments(snapshot)[1]).toMatchObject({
      frame: 4800,
      gapMs: 1500,
    })
  })

  it('opens the segment at the resume when it happens in a pause', async () => {
    const { engine, backend, stream } = await startTake({ route: USB_ROUTE })
    stream.pushConstant(0.25, 100)
    await engine.pauseTake()
    backend.disconnectPort('usb')
    stream.changeRoute(BOTTOM_ROUTE)
    await engine.resumeTake()
    stream.pushConstant(0.5, 100)

    expect(listSegments(await engine.stopTake())[1]).toMatchObject({
      frame: 4800,
      route: BOTTOM_ROUTE,
      gapMs: 0,
    })
  })
})

describe('plugging in another mic', () => {
  async function plugInDuringTake(forcedRoute?) {
    const context = await startTake({ route: BACK_ROUTE })
    const { backend, stream, waitForEvents } = context
    backend.forcedRoute = forcedRoute
    stream.pushConstant(0.25, 100)
    stream.changeRoute(USB_ROUTE)
    stream.pushConstant(0.75, 100)
    await waitForEvents('routeChanged', 2)
    return { ...context, reopenedStream: backend.streams[1] }
  }

  it('holds the chosen mic and records nothing from the new one', async () => {
    const { engine, reopenedStream, decodeAudio } = await plugInDuringTake()
    reopenedStream.pushConstant(0.5, 100)
    const segments = listSegments(await engine.stopTake())

    expect(segments.map(({ route }) => route.portId)).toEqual(['back', 'back'])
    expect(segments[1].gapMs).toBeGreaterThan(0)
    expect(listRuns(await decodeAudio())).toEqual([
      [0.25, 4800],
      [0.5, 4800],
    ])
  })

  it('labels the new mic when the reopened stream is routed to it', async () => {
    const { engine, backend, reopenedStream } =
      await plugInDuringTake(USB_ROUTE)
    reopenedStream.pushConstant(0.5, 100)

    expect(listSegments(await engine.stopTake())[1].route).toEqual(USB_ROUTE)
    expect(backend.requests).toHaveLength(2)
  })

  it('labels the new mic when the phone moves to it again', async () => {
    const { engine, backend, reopenedStream, getEvents } =
      await plugInDuringTake()
    reopenedStream.changeRoute(USB_ROUTE)
    reopenedStream.pushConstant(0.5, 100)
    await waitUntil(() => getEvents('levels').at(-1).portId === 'usb')

    expect(listSegments(await engine.stopTake())[1].route).toEqual(USB_ROUTE)
    expect(backend.requests).toHaveLength(2)
  })
})
