import { statSync } from 'node:fs'
import {
  decodeWithFfmpeg,
  probeWithFfprobe,
  verifyWithFlac,
} from '../../engine/support/referenceTools'
import { findMismatch } from '../../engine/support/samples'
import { generateNoise } from '../../engine/support/signals'
import { expect, test } from '../support/fixtures'
import { getButton, getVisibleText } from '../support/locators'
import {
  chooseFormat,
  chooseMic,
  getMeter,
  openMicPicker,
  openRecordScreen,
  readPeakDb,
  readSingleTake,
  startTake,
  stopTake,
  waitForElapsedSeconds,
} from '../support/recorderSteps'

for (const [phoneModel, titleSuffix] of [
  ['ideal', ''],
  ['ios', ', one mic at a time'],
  ['android', ', two streams that share one signal'],
]) {
  test.describe(() => {
    test.use({ initialWorld: { phoneModel, sound: 'quiet' } })

    test(`Acceptance 2: Mic Picker meters${titleSuffix}`, async ({
      page,
      world,
    }) => {
      const micNames = ['Bottom mic', 'Back mic']
      const readPeaksDb = () =>
        Promise.all(micNames.map((name) => readPeakDb(page, name)))
      await openMicPicker(page)
      await expect(getMeter(page, 'Back mic')).toHaveAttribute(
        'aria-valuetext',
        /^Peak/
      )
      const quietPeaksDb = await readPeaksDb()

      await world.update({ sound: 'voice', soundPosition: 'bottom' })
      // Speech rises and falls, so each mic is watched over several rounds.
      const risesDb = [0, 0]
      for (let sampleIndex = 0; sampleIndex < 40; sampleIndex++) {
        await page.waitForTimeout(200)
        for (const [index, peakDb] of (await readPeaksDb()).entries()) {
          risesDb[index] = Math.max(
            risesDb[index],
            peakDb - quietPeaksDb[index]
          )
        }
      }
      const [bottomRiseDb, backRiseDb] = risesDb
      expect(backRiseDb).toBeGreaterThan(10)
      expect(bottomRiseDb).toBeGreaterThan(backRiseDb + 6)
    })
  })
}

test('Acceptance 3: Lossless recording', async ({ page, world }) => {
  await chooseMic(page, 'Back mic')
  await chooseFormat(page, 'FLAC', '24-bit', '96 kHz')
  await openRecordScreen(page)
  await startTake(page)
  await waitForElapsedSeconds(page, 10)
  await stopTake(page)

  for (const text of ['Back mic', 'FLAC', '24-bit', '96 kHz', /^0:1\d$/]) {
    await expect(getVisibleText(page, text).first()).toBeVisible()
  }
  const { audioPath } = readSingleTake(world.directories.recordings)
  await verifyWithFlac(audioPath)
  expect((await probeWithFfprobe(audioPath)).stream).toMatchObject({
    sample_rate: '96000',
    bits_per_raw_sample: '24',
  })
})

test('Acceptance 4: AAC recording', async ({ page, world }) => {
  test.setTimeout(150_000)
  await chooseFormat(page, 'AAC', '64 kbps')
  await openRecordScreen(page)
  await startTake(page)
  await waitForElapsedSeconds(page, 60)
  await stopTake(page)

  const { audioPath } = readSingleTake(world.directories.recordings)
  expect((await probeWithFfprobe(audioPath)).stream.codec_name).toBe('aac')
  expect(Math.abs(statSync(audioPath).size / 480_000 - 1)).toBeLessThan(0.15)
})

test('Acceptance 5: Mid-take route change', async ({ page, world }) => {
  await world.update({ hasEarbuds: true })
  await chooseMic(page, 'Earbuds')
  await openRecordScreen(page)
  await startTake(page)
  await waitForElapsedSeconds(page, 2)
  await world.update({ hasEarbuds: false })
  await expect(
    getVisibleText(page, 'Switched from Earbuds to Bottom mic')
  ).toBeVisible()
  await stopTake(page)

  await expect(
    getVisibleText(page, /00:\d\d switched from Earbuds to Bottom mic/)
  ).toBeVisible()
  expect(readSingleTake(world.directories.recordings).segments).toMatchObject([
    { inputType: 'bluetooth' },
    { inputType: 'builtInBottom' },
  ])
})

test('Acceptance 6: Locked screen', async ({ page, world }) => {
  test.setTimeout(240_000)
  // A prime length, so that no whole number of lost buffers is a whole number of loops.
  const loop = { frameCount: 48017, sampleRateHz: 48000, channels: 1 }
  world.phone.playClip({
    ...loop,
    samples: generateNoise({ ...loop, amplitude: 0.1 }),
  })
  await world.update({ hasNoiseFloor: false })
  await openRecordScreen(page)
  await startTake(page)
  await world.update({ isLocked: true })
  await page.waitForTimeout(120_000)
  await world.update({ isLocked: false })
  await stopTake(page)

  await expect(getVisibleText(page, /^2:[01]\d$/).first()).toBeVisible()
  const take = readSingleTake(world.directories.recordings)
  expect(take.events).toMatchObject([{ type: 'stopped' }])
  // Without a gap, each sample equals the one a loop of the sound earlier.
  const samples = await decodeWithFfmpeg(take.audioPath)
  expect(samples.length).toBeGreaterThanOrEqual(120 * 48000)
  expect(
    findMismatch(
      samples.subarray(loop.frameCount),
      samples.subarray(0, -loop.frameCount)
    )
  ).toBeNull()
})

test('Acceptance 7: Crash recovery', async ({ page, world }) => {
  await openRecordScreen(page)
  await startTake(page)
  await waitForElapsedSeconds(page, 6)
  await world.forceClose()

  await getButton(page, 'Recovered 1 recording').click()
  await expect(getVisibleText(page, /^Recovered$/)).toBeVisible()
  await getButton(page, 'Play').click()
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:0[1-9] of/
  )
  expect(readSingleTake(world.directories.recordings).status).toBe('recovered')
})
