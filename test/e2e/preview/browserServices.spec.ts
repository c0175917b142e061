import { join } from 'node:path'
import { recordFile } from '../../engine/support/engineCli'
import { decodeWithFfmpeg } from '../../engine/support/referenceTools'
import { findMismatch } from '../../engine/support/samples'
import { generateVoice } from '../../engine/support/signals'
import { expect, test } from '../support/fixtures'
import { observePlayback } from '../support/observePlayback'
import { WIDE_VIEWPORT } from '../support/WorldHandle'

const FORMAT = {
  container: 'alac',
  sampleRateHz: 48000,
  channels: 1,
  bitDepth: 24,
}
const SAMPLES = generateVoice({ ...FORMAT, frameCount: 30 * 48000 })

test.use({ isLaunchedAtStart: false, viewport: WIDE_VIEWPORT })

test.beforeEach(async ({ page, world }) => {
  const path = join(world.directories.recordings, 'Vowels.m4a')
  await recordFile(path, FORMAT, SAMPLES)
  await world.launchApp()
  await page.getByText('Vowels').click()
})

test('the player streams Apple Lossless from a position to the end', async ({
  page,
}) => {
  const getPlayedSamples = await observePlayback(page)
  const slider = page.getByRole('slider', { name: 'Position' })
  const { width } = await slider.boundingBox()
  await slider.click({ position: { x: width * 0.9, y: 20 } })

  await page.getByRole('button', { name: 'Play' }).click()
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible()

  const played = await getPlayedSamples()
  expect(played.length / 48000).toBeCloseTo(3, 0)
  expect(findMismatch(played, SAMPLES.subarray(-played.length))).toBeNull()
})

test('a call interrupts playback', async ({ page, world }) => {
  const slider = page.getByRole('slider', { name: 'Position' })
  await page.getByRole('button', { name: 'Play' }).click()
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0')

  await world.update({ interruption: 'call' })

  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible()
})

test('saving downloads the whole file', async ({ page }) => {
  await page.getByRole('button', { name: 'Export' }).click()

  const downloadStarted = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Save to Files' }).click()

  const saved = await decodeWithFfmpeg(await (await downloadStarted).path())
  expect(findMismatch(saved, SAMPLES)).toBeNull()
})

test("a dialog covers the phone's screen and nothing else", async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Rename' }).click()

  const dialogBox = await page.getByRole('dialog').boundingBox()

  expect(dialogBox).toEqual(await page.locator('#app').boundingBox())
})

test('the panel takes focus while a dialog is open', async ({ page }) => {
  await page.getByRole('button', { name: 'Rename' }).click()
  await expect(page.getByRole('dialog')).toBeVisible()

  await page.getByLabel('Interruption').focus()

  await expect(page.getByLabel('Interruption')).toBeFocused()
})
