import { expect, onTestFinished, test, vi } from 'vitest'
import { EngineError } from '@/services/EngineError'
import { buildTake } from '../../../test/support/buildTake'
import { launchStores } from '../../../test/support/launchStores'
import { createScriptedServices } from '../../../test/support/scripted/createScriptedServices'

const TAKE = buildTake({ durationMs: 10_000 })

async function launchPlayback() {
  const services = createScriptedServices()
  const stores = await launchStores(services)
  return {
    ...stores,
    player: services.audioPlayer,
    getPlayback: stores.playback.getState,
  }
}

test('a range stops at its end, between two position events', async () => {
  const { player, getPlayback } = await launchPlayback()
  vi.useFakeTimers()
  onTestFinished(() => vi.useRealTimers())
  await getPlayback().startPlayback(TAKE, 2000, 5000)
  player.current.emitEvent({ type: 'position', positionMs: 4900 })
  vi.advanceTimersByTime(99)
  expect(player.current).toMatchObject({ isPlaying: true, positionMs: 2000 })
  vi.advanceTimersByTime(1)
  expect(player.current.isPlaying).toBe(false)
})

test('an interruption pauses at the current position', async () => {
  const { player, getPlayback } = await launchPlayback()
  await getPlayback().startPlayback(TAKE, 0, TAKE.durationMs)
  player.current.emitEvent({ type: 'position', positionMs: 750 })
  player.current.emitEvent({ type: 'interrupted' })
  expect(getPlayback()).toMatchObject({ status: 'paused', positionMs: 750 })
})

test('closing while the file opens leaves nothing open', async () => {
  const { player, getPlayback } = await launchPlayback()
  await Promise.all([
    getPlayback().startPlayback(TAKE, 0, TAKE.durationMs),
    getPlayback().closePlayback(),
  ])
  expect(player.current).toBeNull()
})

test('pausing while the file opens does not play', async () => {
  const { player, getPlayback } = await launchPlayback()
  const start = getPlayback().startPlayback(TAKE, 0, TAKE.durationMs)
  getPlayback().pausePlayback()
  await start
  expect(player.current.isPlaying).toBe(false)
})

test('a renamed file is opened again at its new path', async () => {
  const { player, getPlayback } = await launchPlayback()
  await getPlayback().startPlayback(TAKE, 0, TAKE.durationMs)
  getPlayback().pausePlayback()
  await getPlayback().startPlayback(
    { ...TAKE, filePath: 'Owl.wav' },
    500,
    TAKE.durationMs
  )
  expect(player.current.path).toMatch(/\/Owl\.wav$/)
})

test('nothing plays during a take', async () => {
  const { player, recorder, getPlayback } = await launchPlayback()
  await recorder.getState().startTake()
  await getPlayback().startPlayback(TAKE, 0, TAKE.durationMs)
  expect(player.current).toBeNull()
})

test('a file that cannot be opened is reported with its cause', async () => {
  const { player, toasts, getPlayback } = await launchPlayback()
  player.openPlayback = () =>
    Promise.reject(new EngineError('fileNotFound', 'ENOENT'))
  await getPlayback().startPlayback(TAKE, 0, TAKE.durationMs)
  expect(getPlayback().status).toBe('paused')
  expect(toasts.getState().toasts[0].message).toContain(
    'The audio file is missing.'
  )
})
