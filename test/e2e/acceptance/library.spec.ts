import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { millisecondsInDay } from 'date-fns/constants'
import {
  decodeWithFfmpeg,
  probeWithFfprobe,
} from '../../engine/support/referenceTools'
import { findMismatch } from '../../engine/support/samples'
import { storeTake } from '../../support/storeTake'
import { expect, test } from '../support/fixtures'
import { enterTrimTime, getTakeRows, openTake } from '../support/libraryScreens'
import { getButton } from '../support/locators'
import {
  openRecordScreen,
  startTake,
  stopTake,
  waitForElapsedSeconds,
} from '../support/recorderSteps'

test.use({ isLaunchedAtStart: false })

async function enableStreetNaming(page) {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('switch', { name: 'Name by street' }).click()
  await page.getByRole('tab', { name: 'Recordings' }).click()
}

async function recordTake(page) {
  await openRecordScreen(page)
  await startTake(page)
  await waitForElapsedSeconds(page, 1)
  await stopTake(page)
}

test('Acceptance 1: Empty start', async ({ page, world }) => {
  await world.launchApp()
  await expect(
    page.getByRole('heading', { name: 'No recordings yet' })
  ).toBeVisible()
  await expect(getButton(page, 'Record')).toBeEnabled()
  await expect(page.getByText(/sign in|log in|account/i)).toHaveCount(0)
})

test('Acceptance 8: Street naming', async ({ page, world }) => {
  await world.update({ locationPermission: 'denied' })
  await world.launchApp()
  await enableStreetNaming(page)
  await recordTake(page)
  await expect(
    page.getByRole('button', {
      name: /^Rename Recording \d{4}-\d\d-\d\d \d\d\.\d\d$/,
    })
  ).toBeVisible()
})

test('Acceptance 9: Deletion expiry', async ({ page, world }) => {
  await storeTake(world.phone, { name: 'Level check' })
  await world.launchApp()
  await openTake(page, 'Level check')
  await getButton(page, 'Delete').click()
  await page.getByRole('tab', { name: 'Recently Deleted' }).click()
  await expect(page.getByText('30 days left')).toBeVisible()

  await world.killApp()
  await world.update({ clockOffsetMs: 31 * millisecondsInDay })
  await world.launchApp()
  await page.getByRole('tab', { name: 'Recently Deleted' }).click()
  await expect.poll(() => readdirSync(world.directories.recordings)).toEqual([])
  await expect(page.getByText('Nothing deleted')).toBeVisible()
})

test('Acceptance 10: Trim as new', async ({ page, world }) => {
  const { audioPath } = await storeTake(world.phone, {
    name: 'Owl',
    container: 'wav',
    durationMs: 8000,
  })
  const originalBytes = readFileSync(audioPath)
  await world.launchApp()
  await openTake(page, 'Owl')
  await getButton(page, 'Trim').click()
  await enterTrimTime(page, 'start', '2')
  await enterTrimTime(page, 'end', '5')
  await getButton(page, 'Save as new').click()
  await expect(getButton(page, 'Rename Owl (trimmed)')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getTakeRows(page)).toHaveText([
    /^Owl \(trimmed\).*0:03$/,
    /^Owl.*0:08$/,
  ])

  const copyPath = join(world.directories.recordings, 'Owl (trimmed).wav')
  const expectedSamples = (await decodeWithFfmpeg(audioPath)).slice(
    2 * 48000,
    5 * 48000
  )
  expect((await probeWithFfprobe(copyPath)).stream.duration).toBe('3.000000')
  expect(
    findMismatch(await decodeWithFfmpeg(copyPath), expectedSamples)
  ).toBeNull()
  expect(readFileSync(audioPath).equals(originalBytes)).toBe(true)
})

test('Acceptance 11: Export', async ({ page, world }) => {
  await storeTake(world.phone, {
    name: 'Piano',
    container: 'flac',
    sampleRateHz: 96000,
    channels: 2,
    durationMs: 2000,
  })
  await world.launchApp()
  await openTake(page, 'Piano')
  await getButton(page, 'Export').click()
  for (const name of ['WAV', '16-bit', '44.1 kHz'])
    await page.getByRole('radio', { name }).click()
  await expect(page.getByText('353 kB')).toBeVisible()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to Files').click(),
  ])

  expect(download.suggestedFilename()).toBe('Piano.wav')
  const savedPath = await download.path()
  expect(readFileSync(savedPath, 'latin1').slice(0, 12)).toMatch(
    /^RIFF.{4}WAVE$/s
  )
  expect((await probeWithFfprobe(savedPath)).stream).toMatchObject({
    codec_name: 'pcm_s16le',
    sample_rate: '44100',
    duration: '2.000000',
  })
})

test('Acceptance 12: Search', async ({ page, world }) => {
  await world.launchApp()
  await enableStreetNaming(page)
  for (const [streetName, expectedName] of [
    ['Mill Lane', 'Mill Lane'],
    ['Canal Street', 'Canal Street'],
    ['Mill Lane', 'Mill Lane 2'],
  ]) {
    await world.update({ streetName })
    await recordTake(page)
    await expect(getButton(page, `Rename ${expectedName}`)).toBeVisible()
    await getButton(page, 'Back').click()
  }

  await getButton(page, 'Favourite Mill Lane 2').click()
  await page.getByRole('searchbox').fill('mill lane')
  await expect(getTakeRows(page)).toHaveCount(2)
  await page.getByRole('switch', { name: 'Favourites only' }).click()
  await expect(getTakeRows(page)).toHaveText([/^Mill Lane 2/])
})

test('a whole session asks the network for nothing', async ({
  page,
  context,
  world,
}) => {
  const requestedHosts = new Set<string>()
  const addHost = (url: string) => requestedHosts.add(new URL(url).host)
  context.on('request', (request) => addHost(request.url()))
  page.on('websocket', (socket) => addHost(socket.url()))

  await world.launchApp()
  await enableStreetNaming(page)
  await recordTake(page)
  await expect(getButton(page, 'Rename Mill Lane')).toBeVisible()
  await getButton(page, 'Play').click()
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuenow',
    '100'
  )
  await getButton(page, 'Trim').click()
  await enterTrimTime(page, 'start', '0.5')
  await getButton(page, 'Save as new').click()
  await getButton(page, 'Export').click()
  await getButton(page, 'Save to Files').click()
  await expect(page.getByText('Saved to Files')).toBeVisible()

  // The preview's own host stands in for the app bundle and the native modules.
  expect([...requestedHosts]).toEqual([new URL(world.url).host])
})
