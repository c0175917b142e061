import { expect, test } from 'vitest'
import { stallJavaScript } from '../../dev/browser/stallJavaScript'
import { decodeWithSox } from '../engine/support/referenceTools'
import { findMismatch } from '../engine/support/samples'
import { generateNoise } from '../engine/support/signals'
import {
  measurePeaksDbfs,
  openMic,
  startEngine,
  startRecording,
} from './simulatedInputs'

function pollJournal(engine) {
  const getJournal = async () => (await engine.getActiveTake()).journal
  return expect.poll(getJournal)
}

test('the mic next to the sound has the highest level', async () => {
  const { phone, engine } = startEngine({ sound: 'tone', toneLevelDbfs: -20 })
  expect(await measurePeaksDbfs(engine, 'bottom')).toEqual([-20])
  expect(await measurePeaksDbfs(engine, 'back')).toEqual([-35])

  await phone.updateWorld({ soundPosition: 'back' })

  expect(await measurePeaksDbfs(engine, 'back')).toEqual([-20])
})

test('a quiet room has a noise floor', async () => {
  const { engine } = startEngine({ sound: 'quiet' })

  expect(await measurePeaksDbfs(engine, 'bottom')).toEqual([-78])
})

test('the interface can carry sound on its right channel only', async () => {
  const { engine } = startEngine({
    sound: 'tone',
    hasInterface: true,
    isInterfaceRightOnly: true,
  })

  const peaks = await measurePeaksDbfs(engine, 'USB interface', { channels: 2 })

  expect(peaks).toEqual([-Infinity, -24])
})

test('a failing mic rejects with inputUnavailable', async () => {
  const { engine } = startEngine({ failingMic: 'front' })

  await expect(openMic(engine, 'front')).rejects.toMatchObject({
    code: 'inputUnavailable',
  })
})

test('a refused permission prompt makes the list reject with denied', async () => {
  const { engine } = startEngine({
    microphonePermission: 'undetermined',
    microphonePromptAnswer: 'denied',
  })

  expect(await engine.requestMicrophonePermission()).toBe('denied')
  await expect(engine.listInputs()).rejects.toMatchObject({ code: 'denied' })
})

test('a clip reaches the file sample for sample across a blocked event loop', async () => {
  const world = { sound: 'quiet', hasNoiseFloor: false }
  const { phone, engine, audioPath } = await startRecording(world)
  const format = { sampleRateHz: 48000, channels: 1 }
  const samples = generateNoise({ ...format, frameCount: 48000 })

  phone.playClip({ ...format, samples })
  stallJavaScript(300)
  await phone.fastForward(1000)
  await engine.stopTake()

  const recorded = await decodeWithSox(audioPath)
  const start = recorded.indexOf(samples[0])
  const excerpt = recorded.subarray(start, start + samples.length)
  expect(findMismatch(excerpt, samples)).toBeNull()
})

test('fast-forwarding adds its duration to a take without a gap', async () => {
  const { phone, engine } = await startRecording()

  await phone.fastForward(60_000)

  const { frameCount, journal } = await engine.stopTake()
  expect(frameCount).toBeGreaterThanOrEqual(60 * 48000)
  expect(journal.map(({ type }) => type)).toEqual(['segment', 'stopped'])
})

test('dropped frames reach the journal as a gap', async () => {
  const { phone, engine } = await startRecording()

  phone.dropFrames(500)

  await pollJournal(engine).toContainEqual(
    expect.objectContaining({ type: 'gap', durationMs: 500 })
  )
})

test.each([
  { phoneModel: 'ideal', interruption: 'call', reason: 'call' },
  { phoneModel: 'ios', interruption: 'call', reason: 'system' },
  { phoneModel: 'android', interruption: 'alarm', reason: 'alarm' },
  { phoneModel: 'android', interruption: 'silenced', reason: 'silenced' },
])(
  'the $phoneModel phone reports $interruption as $reason',
  async ({ phoneModel, interruption, reason }) => {
    const { phone, engine } = await startRecording({ phoneModel })

    await phone.updateWorld({ interruption })

    await pollJournal(engine).toContainEqual(
      expect.objectContaining({ type: 'interrupted', reason })
    )
  }
)

test('an unknown world field is rejected', async () => {
  const { phone } = startEngine()

  await expect(phone.updateWorld({ locked: true })).rejects.toThrow('locked')
})
