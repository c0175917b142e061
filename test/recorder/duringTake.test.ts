import { existsSync, renameSync, statSync } from 'node:fs'
import { expect, test } from 'vitest'
import { INPUT_IDS, launchApp, PHONE_MODELS } from './RecorderApp'

async function startTakeOnEarbuds(world = {}) {
  const app = await launchApp(
    { ...world, hasEarbuds: true },
    { selectedInputId: INPUT_IDS.earbuds }
  )
  await app.startTake()
  return app
}

test.each(PHONE_MODELS)(
  'on the %s phone, losing the earbuds adds a segment, a note and a silent toast',
  async (phoneModel) => {
    const app = await startTakeOnEarbuds({ phoneModel })
    await app.unplugEarbuds()
    expect(app.toasts.at(-1)).toMatchObject({
      message: 'Switched from Earbuds to Bottom mic',
      isSilent: true,
    })
    const take = await app.stopTake()
    expect(take.notes).toMatch(/00:\d\d switched from Earbuds to Bottom mic/)
    expect(take.segments).toMatchObject([
      {
        inputType: 'bluetooth',
        sourceSampleRateHz: 24000,
        endMs: take.segments[1].startMs,
      },
      { inputType: 'builtInBottom', endMs: take.durationMs },
    ])
  }
)

test('the marker of a mic switch is written into the file without changing its size', async () => {
  const app = await startTakeOnEarbuds()
  await app.unplugEarbuds()
  const take = await app.stopTake()
  const path = app.getAudioPath(take)
  await expect
    .poll(() => app.stores.services.audioEngine.probeFile(path))
    .toMatchObject({
      tags: { markers: [{ label: 'switched from Earbuds to Bottom mic' }] },
    })
  expect(statSync(path).size).toBe(take.fileSizeBytes)
})

test('a switch on a locked phone is notified without a sound', async () => {
  const app = await startTakeOnEarbuds()
  await app.phone.updateWorld({ isLocked: true })
  await app.unplugEarbuds()
  await expect
    .poll(() => app.phone.getState().alerts)
    .toMatchObject([
      { body: 'Switched from Earbuds to Bottom mic', isAudible: false },
    ])
})

test.each(PHONE_MODELS)(
  'on the %s phone, a call pauses the take until the user resumes',
  async (phoneModel) => {
    const app = await launchApp({ phoneModel })
    await app.startTake()
    await app.phone.updateWorld({ interruption: 'call' })
    await expect.poll(() => app.recorder.phase).toBe('interrupted')
    await app.phone.updateWorld({ interruption: null })
    await app.recorder.resumeTake()
    expect(app.recorder.phase).toBe('recording')
    expect((await app.stopTake()).notes).toMatch(
      /^00:\d\d interrupted by (a call|the system)$/
    )
  }
)

test('an alarm turns the notification to paused and raises an audible alert', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.updateWorld({ isLocked: true, interruption: 'alarm' })
  await expect
    .poll(() => app.phone.getState())
    .toMatchObject({
      takeNotification: { title: 'Paused' },
      alerts: [{ title: 'Recording paused', isAudible: true }],
    })
})

test('Resume during a call says why it failed and keeps the take', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.updateWorld({ interruption: 'call' })
  await expect.poll(() => app.recorder.phase).toBe('interrupted')
  await app.recorder.resumeTake()
  expect(app.toastText).toContain('Recording did not resume')
  expect(app.recorder.phase).toBe('interrupted')
})

test('a pause adds nothing to the duration', async () => {
  const app = await launchApp()
  await app.startTake(3000)
  await app.recorder.pauseTake()
  const { frameCount } = app.recorder.take
  await app.phone.fastForward(3000)
  const take = await app.stopTake()
  expect(take.frameCount - frameCount).toBeLessThan(48000)
  expect(await app.decodeTake(take)).toHaveLength(take.frameCount)
})

test('after 30 s, a 60 s pause and 10 s, the timer, the row and the file agree', async () => {
  const app = await launchApp({}, { defaultContainer: 'wav' })
  const startTimeMs = performance.now()
  await app.startTake(30_000)
  await app.recorder.pauseTake()
  await app.phone.fastForward(60_000)
  await app.recorder.resumeTake()
  await app.phone.fastForward(10_000)
  await app.recorder.pauseTake()
  // The mic also delivers audio in real time, in blocks of 10 ms.
  const maxDurationMs = 40_010 + performance.now() - startTimeMs
  const timerFrameCount = app.recorder.take.frameCount
  const take = await app.stopTake()
  expect(take.durationMs).toBeGreaterThanOrEqual(40_000)
  expect(take.durationMs).toBeLessThanOrEqual(maxDurationMs)
  expect(take.frameCount).toBe(timerFrameCount)
  expect(await app.decodeTake(take)).toHaveLength(timerFrameCount)
})

test('the timer stops while the input delivers no buffers', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.updateWorld({ inputFault: 'noBuffers' })
  await expect.poll(() => app.toastText).toBe('The mic stopped sending audio')
  await app.phone.fastForward(1000)
  await app.recorder.refreshTake()
  const { frameCount, events } = app.recorder.take
  expect(events[0]).toEqual({ type: 'noBuffers', frame: frameCount })
})

test('a call that only silences the input is noted as an interruption', async () => {
  const app = await launchApp({ phoneModel: 'android' })
  await app.startTake()
  await app.phone.updateWorld({ interruption: 'silenced' })
  await expect.poll(() => app.recorder.phase).toBe('interrupted')
  expect((await app.stopTake()).notes).toMatch(/^00:\d\d .*silenced/)
})

test.each([
  ['zeros', 'The mic went silent'],
  ['noBuffers', 'The mic stopped sending audio'],
])(
  'an input that gives %s under lock is notified while the take goes on',
  async (inputFault, body) => {
    const app = await launchApp()
    await app.startTake()
    await app.phone.updateWorld({ isLocked: true, inputFault })
    await expect
      .poll(() => app.phone.getState().alerts[0])
      .toMatchObject({
        title: 'Still recording',
        body,
        isAudible: false,
      })
  }
)

test('dropped frames are reported as a gap', async () => {
  const app = await launchApp()
  await app.startTake()
  app.phone.dropFrames(500)
  await expect.poll(() => app.toastText).toContain('Gap of 0.5 s')
})

test('free space under 200 MB warns once in a take', async () => {
  const app = await launchApp({ freeBytes: 150e6 })
  await app.startTake()
  await app.recorder.refreshFreeSpace()
  await app.recorder.refreshFreeSpace()
  expect(app.toasts).toMatchObject([
    { message: expect.stringContaining('Low on space'), isSilent: true },
  ])
})

test('a take that the engine stops at 50 MB is saved and says why', async () => {
  const app = await launchApp()
  await app.startTake()
  await app.phone.updateWorld({ freeBytes: 40e6 })
  await expect.poll(() => app.recorder.phase).toBe('idle')
  expect(app.takes).toMatchObject([
    {
      status: 'complete',
      notes: expect.stringContaining('storage was almost full'),
    },
  ])
  expect(app.phone.getState().alerts).toMatchObject([
    { title: 'Recording stopped', isAudible: true },
  ])
})

test.each(['wav', 'flac', 'alac', 'aac'])(
  'in %s, a take whose save failed on a full disk can be saved again',
  async (defaultContainer) => {
    const app = await launchApp({}, { defaultContainer })
    await app.startTake(2000)
    await app.waitForFramesOnDisk(48000)
    await app.phone.updateWorld({ writeError: 'storageFull' })
    await expect.poll(() => app.recorder.phase).toBe('saveFailed')
    await app.phone.updateWorld({ writeError: null })
    const take = await app.stopTake()
    const info = await app.stores.services.audioEngine.probeFile(
      app.getAudioPath(take)
    )
    expect(take).toMatchObject({
      status: 'complete',
      frameCount: info.frameCount,
      fileSizeBytes: info.fileSizeBytes,
    })
    expect((await app.decodeTake(take)).length).toBeGreaterThan(48000)
  }
)

test.each(['wav', 'flac', 'alac'])(
  'a %s file renamed in the file browser during its take is saved under that name',
  async (defaultContainer) => {
    const app = await launchApp({}, { defaultContainer })
    await app.startTake()
    const filePath = `Moved ${app.takes[0].filePath}`
    renameSync(app.getAudioPath(app.takes[0]), app.getAudioPath({ filePath }))
    await app.stopTake()
    await expect
      .poll(() => app.takes)
      .toMatchObject([{ status: 'complete', filePath }])
  }
)

test('Stop leaves no journal, no open input and no notification', async () => {
  const app = await launchApp()
  const take = await app.recordTake()
  const journalPath = app.stores.takes.getState().getJournalPath(take.id)
  await expect.poll(() => existsSync(journalPath)).toBe(false)
  await expect
    .poll(() => app.phone.getState())
    .toMatchObject({
      openInputs: [],
      takeNotification: null,
    })
})

test('a take is saved under its timestamp before the street lookup names it', async () => {
  const app = await launchApp({}, { nameByStreet: true })
  expect((await app.recordTake()).name).toMatch(/^Recording /)
  await expect.poll(() => app.takes[0].name).toBe('Mill Lane')
})

test.each(['wav', 'flac'])(
  'the waveform of a %s take includes what was recorded under lock',
  async (defaultContainer) => {
    const app = await launchApp({ sound: 'tone' }, { defaultContainer })
    await app.startTake()
    await app.phone.updateWorld({ isLocked: true })
    await app.phone.fastForward(10_000)
    await app.waitForFramesOnDisk(10 * 48000)
    await app.phone.updateWorld({ isLocked: false })
    await expect
      .poll(() => Math.min(...app.recorder.take.peaks.buckets.slice(20, 80)))
      .toBeCloseTo(0.1, 1)
  }
)
