import { expect, test } from 'vitest'
import { EngineError } from '@/services/EngineError'
import { createAudioPlayer } from './createAudioPlayer'

async function openSubject({ loadError, probeError } = {}) {
  const subject = { calls: [], events: [] }
  const logCall =
    (name) =>
    async (...values) =>
      void subject.calls.push([name, ...values].join(' '))
  const platform = {
    beginPlayback: logCall('beginPlayback'),
    endPlayback: logCall('endPlayback'),
    onPlaybackInterrupted(listener) {
      subject.interruptPlayback = listener
      return { remove: () => delete subject.interruptPlayback }
    },
  }
  const client = {
    platform,
    callPlatform: (call) => call(platform),
    async callCore() {
      if (probeError) throw probeError
    },
  }
  const output = {
    async loadFile(request) {
      subject.request = request
      if (loadError) throw loadError
    },
    play: logCall('play'),
    seekTo: logCall('seekTo'),
    unloadFile: logCall('unloadFile'),
  }
  subject.playback = await createAudioPlayer(client, output).openPlayback(
    { path: '/recordings/a.flac', sampleRateHz: 96000 },
    (event) => subject.events.push(event)
  )
  return subject
}

test('a file with a cut header is refused before the library opens it', async () => {
  const probeError = new EngineError('invalidFile', 'truncated header')
  await expect(openSubject({ probeError })).rejects.toBe(probeError)
})

test('scrubbing before Play sends the library one seek', async () => {
  const { playback, calls } = await openSubject()
  for (let positionMs = 1; positionMs <= 50; positionMs++)
    playback.seekTo(positionMs)
  await playback.play()
  expect(calls).toEqual(['beginPlayback', 'seekTo 50', 'play'])
})

test('a double tap on Play starts one output', async () => {
  const { playback, calls } = await openSubject()
  await Promise.all([playback.play(), playback.play()])
  expect(calls.filter((call) => call === 'play')).toHaveLength(1)
})

test('playing after a pause continues from the last reported position', async () => {
  const subject = await openSubject()
  await subject.playback.play()
  subject.request.onPosition(1250)
  subject.playback.pause()
  await subject.playback.play()
  expect(subject.calls.slice(-2)).toEqual(['seekTo 1250', 'play'])
})

test('closing while Play is starting still releases the output, then the session', async () => {
  const { playback, calls } = await openSubject()
  await Promise.all([playback.play(), playback.close()])
  expect(calls.slice(-2)).toEqual(['unloadFile', 'endPlayback'])
})

test('a file that the library cannot load releases the session', async () => {
  const loadError = new EngineError('codecFailed', 'duration is 0')
  const { playback, calls } = await openSubject({ loadError })
  await expect(playback.play()).rejects.toBe(loadError)
  expect(calls).toEqual(['beginPlayback', 'unloadFile', 'endPlayback'])
})

test('unplugging the output stops playback and reports it', async () => {
  const subject = await openSubject()
  await subject.playback.play()
  subject.interruptPlayback()
  expect(subject.events).toEqual([{ type: 'interrupted' }])
  await expect.poll(() => subject.calls).toContain('unloadFile')
})
