import { buildSegment, EARBUDS } from '../../support/buildTake'
import { storeTake } from '../../support/storeTake'
import { expect, test } from '../support/fixtures'
import {
  dragHorizontally,
  enterTrimTime,
  getTakeRows,
  openTake,
} from '../support/libraryScreens'
import { getButton, getVisibleText } from '../support/locators'

test.use({ isLaunchedAtStart: false })

test.beforeEach(async ({ page, world }) => {
  await storeTake(world.phone, {
    name: 'Owl',
    durationMs: 4000,
    status: 'recovered',
    measurementMode: true,
    segments: [
      buildSegment({
        ...EARBUDS,
        sourceSampleRateHz: 24000,
        verdict: { status: 'mayApply', reason: 'bluetooth' },
      }),
      buildSegment({ startMs: 2000, verdict: { status: 'confirmed' } }),
    ],
    statistics: {
      highestPeak: 0.5,
      clipCount: 0,
      hasIdenticalChannels: false,
      deadChannel: null,
      has16BitSamplesIn24: true,
    },
  })
  await world.launchApp()
  await openTake(page, 'Owl')
})

test('Take Detail shows the mics, their verdicts and what the samples show', async ({
  page,
}) => {
  const expectedTexts = [
    'Earbuds',
    '24 kHz source',
    'Processing may apply',
    '00:02',
    'Minimal processing, confirmed',
    '16-bit samples',
    '−6.0 dBFS',
    'Recovered',
  ]
  for (const text of expectedTexts)
    await expect(getVisibleText(page, text)).toBeVisible()
})

test('Play runs to the end of the take', async ({ page }) => {
  await getButton(page, 'Play').click()
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    '0:04 of 0:04'
  )
  await expect(getButton(page, 'Play')).toBeVisible()
})

test('dragging the waveform moves the position', async ({ page }) => {
  const scrubber = page.getByRole('slider', { name: 'Position' })
  await dragHorizontally(scrubber, 130)
  await expect(scrubber).toHaveAttribute('aria-valuetext', '0:03 of 0:04')
})

test('the list shows a new name', async ({ page }) => {
  await getButton(page, 'Rename Owl').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('A/B 12:30? 🦉')
  await getButton(page, 'Save').click()
  await getButton(page, 'Back').click()
  await expect(getTakeRows(page)).toContainText('A/B 12:30? 🦉')
})

for (const [name, expectedMessage] of [
  [' ', 'Enter a name.'],
  ['x'.repeat(121), 'Use at most 120 characters. This has 121.'],
]) {
  test(`an invalid name gets the message "${expectedMessage}"`, async ({
    page,
  }) => {
    await getButton(page, 'Rename Owl').click()
    await page.getByRole('textbox', { name: 'Name' }).fill(name)
    await getButton(page, 'Save').click()
    await expect(page.getByRole('alert')).toHaveText(expectedMessage)
  })
}

test('Cancel asks before it discards typed notes', async ({ page }) => {
  await page.getByRole('button', { name: 'Notes' }).click()
  await page.getByRole('textbox', { name: 'Notes' }).fill('Tawny')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Keep editing').click()
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Tawny'
  )
})

test('notes that cannot be saved stay in the field, beside the cause', async ({
  page,
  world,
}) => {
  await page.getByRole('button', { name: 'Notes' }).click()
  await page.getByRole('textbox', { name: 'Notes' }).fill('Tawny')
  await world.update({ writeError: 'storageFull' })
  await getButton(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('not enough free space')
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Tawny'
  )
})

test('Replace keeps the dragged selection, after confirmation', async ({
  page,
}) => {
  await getButton(page, 'Trim').click()
  const startHandle = page.getByRole('slider', { name: 'Selection start' })
  const endHandle = page.getByRole('slider', { name: 'Selection end' })
  const getHandleDistance = async () =>
    (await endHandle.boundingBox()).x - (await startHandle.boundingBox()).x
  await expect.poll(getHandleDistance).toBeGreaterThan(100)
  await dragHorizontally(startHandle, (await getHandleDistance()) / 4)
  await getButton(page, 'Replace').click()
  await getButton(page.getByRole('dialog'), 'Replace').click()
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    '0:00 of 0:03'
  )
})

test('a trim time outside the take gets the valid range', async ({ page }) => {
  await getButton(page, 'Trim').click()
  await enterTrimTime(page, 'end', '9')
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a time from 0:00.1 to 0:04.0.'
  )
})

test('Export says that converting upward gains nothing', async ({ page }) => {
  await getButton(page, 'Export').click()
  await page.getByRole('radio', { name: '96 kHz' }).click()
  await expect(page.getByText('Converting upward gains nothing')).toBeVisible()
})

test('Export names the bitrate that the encoder grants', async ({ page }) => {
  await getButton(page, 'Export').click()
  await page.getByRole('radio', { name: 'AAC' }).click()
  await page.getByRole('radio', { name: '320 kbps' }).click()
  await expect(page.getByText('256 kbps at most')).toBeVisible()
})

test('Share hands the receiving app an audio file named after the take', async ({
  page,
  world,
}) => {
  await getButton(page, 'Export').click()
  await page.getByRole('radio', { name: 'FLAC' }).click()
  await getButton(page, 'Share').click()
  await expect
    .poll(() => world.phone.getState().receivedFiles)
    .toEqual([
      {
        fileName: 'Owl.flac',
        mimeType: 'audio/flac',
        copyPath: expect.any(String),
      },
    ])
})
