import { rmSync } from 'node:fs'
import type { Page } from '@playwright/test'
import { buildSegment, EARBUDS } from '../support/buildTake'
import { storeTake } from '../support/storeTake'
import {
  listAxeViolations,
  listUndersizedControls,
  listUnnamedControls,
} from './support/accessibilityChecks'
import { expect, test } from './support/fixtures'
import { openTake } from './support/libraryScreens'
import { getButton, getVisibleText } from './support/locators'
import {
  getMicRadio,
  openMicPicker,
  openRecordScreen,
  startTake,
  waitForElapsedSeconds,
} from './support/recorderSteps'

const SMALLEST_PHONE_VIEWPORT = { width: 320, height: 568 }

/** Waits for the screen that shows `screenText`, then checks it. */
async function expectAccessibleScreen(page: Page, screenText: string) {
  await test.step(`the screen with "${screenText}"`, async () => {
    await expect(getVisibleText(page, screenText).first()).toBeVisible()
    // Contrast is lower while a dialog fades in.
    await page.waitForFunction(() => document.getAnimations().length === 0)
    expect.soft(await listAxeViolations(page)).toEqual([])
    expect.soft(await listUnnamedControls(page)).toEqual([])
    expect.soft(await listUndersizedControls(page)).toEqual([])
  })
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({
      colorScheme,
      viewport: SMALLEST_PHONE_VIEWPORT,
      isLaunchedAtStart: false,
    })

    test('Record and its sheets are accessible', async ({ page, world }) => {
      await world.update({
        phoneModel: 'ios',
        hasInterface: true,
        hasEarbuds: true,
        freeBytes: 150e6,
      })
      await world.launchApp()
      await openRecordScreen(page)
      await expectAccessibleScreen(page, 'Low on space')

      await openMicPicker(page)
      await getMicRadio(page, 'USB interface').click()
      await expectAccessibleScreen(page, 'Record in stereo')
      await getButton(page, 'Done').click()

      await getButton(page, /^Choose format…/).click()
      await expectAccessibleScreen(page, 'Audio format')
      await getButton(page, 'Done').click()

      await page.getByRole('switch', { name: 'Measurement mode' }).click()
      await startTake(page)
      await expectAccessibleScreen(page, 'Pause')

      await getButton(page, /Open the input report/).click()
      await expectAccessibleScreen(page, 'Hardware rate')
    })

    test('Recordings and Recently Deleted are accessible', async ({
      page,
      world,
    }) => {
      await storeTake(world.phone, { name: 'Owl' })
      rmSync((await storeTake(world.phone, { name: 'Fox' })).audioPath)
      await world.launchApp()
      await expectAccessibleScreen(page, 'File missing')

      await getButton(page, 'Remove Fox').click()
      await openTake(page, 'Owl')
      await getButton(page, 'Delete').click()
      await expectAccessibleScreen(page, 'No recordings yet')

      await page.getByRole('tab', { name: 'Recently Deleted' }).click()
      await expectAccessibleScreen(page, '30 days left')

      await getButton(page, 'Delete All').click()
      await expectAccessibleScreen(page, 'This cannot be undone.')
    })

    test('Take Detail, Trim and Export are accessible', async ({
      page,
      world,
    }) => {
      await storeTake(world.phone, {
        name: 'Owl',
        segments: [
          buildSegment({
            ...EARBUDS,
            verdict: { status: 'mayApply', reason: 'bluetooth' },
          }),
          buildSegment({ startMs: 500 }),
        ],
      })
      await world.launchApp()
      await openTake(page, 'Owl')
      await expectAccessibleScreen(page, 'Timeline')

      await getButton(page, 'Rename Owl').click()
      await expectAccessibleScreen(page, 'Rename')
      await getButton(page, 'Cancel').click()

      await getButton(page, 'Trim').click()
      await expectAccessibleScreen(page, 'Save as new')
      await getButton(page, 'Back').click()

      await getButton(page, 'Export').click()
      await expectAccessibleScreen(page, 'Estimated size')
    })

    test('Settings and About are accessible', async ({ page, world }) => {
      await world.launchApp()
      await page.getByRole('tab', { name: 'Settings' }).click()
      await page.getByRole('radio', { name: 'AAC' }).click()
      await expectAccessibleScreen(page, 'Bitrate')

      await getButton(page, 'About and licences').click()
      await expectAccessibleScreen(page, 'Open-source licences')
    })
  })
}

test('each transport button is the only one of its name on its screen', async ({
  page,
}) => {
  await expect(getButton(page, 'Record')).toHaveCount(1)
  await openRecordScreen(page)
  await expect(getButton(page, 'Record')).toHaveCount(1)
  await startTake(page)
  await waitForElapsedSeconds(page, 1)
  for (const name of ['Pause', 'Resume', 'Stop', 'Play']) {
    await expect(getButton(page, name)).toHaveCount(1)
    await getButton(page, name).click()
  }
})

for (const screenName of ['Recordings', 'Record']) {
  test(`the Mic Picker over ${screenName} has one radio and one meter for each mic`, async ({
    page,
  }) => {
    if (screenName === 'Record') await openRecordScreen(page)
    await expect(getButton(page, /^Choose microphone…/)).toHaveCount(1)
    await openMicPicker(page)
    await expect(getButton(page, 'Done')).toHaveCount(1)
    for (const name of ['Bottom mic', 'Front mic', 'Back mic']) {
      await expect(page.getByRole('radio', { name })).toHaveCount(1)
      await expect(
        page.getByRole('meter', { name: `${name} level` })
      ).toHaveCount(1)
    }
  })
}
