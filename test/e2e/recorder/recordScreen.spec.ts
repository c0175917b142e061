import { expect, test } from '../support/fixtures'
import { getButton, getVisibleText } from '../support/locators'
import {
  chooseFormat,
  chooseMic,
  getMeter,
  openRecordScreen,
  readElapsedSeconds,
  readSingleTake,
  startTake,
  stopTake,
  waitForElapsedSeconds,
} from '../support/recorderSteps'

function getModeSwitch(page) {
  return page.getByRole('switch', { name: 'Measurement mode' })
}

test.beforeEach(({ page }) => openRecordScreen(page))

test('a double tap on Record does not land on Stop', async ({ page }) => {
  await getButton(page, 'Record').dblclick({
    position: { x: 300, y: 25 },
    delay: 50,
  })
  await waitForElapsedSeconds(page, 2)
  await expect(page.getByRole('timer')).toContainText('Recording')
})

test('the timer stands still during a pause and goes on after Resume', async ({
  page,
  world,
}) => {
  await startTake(page)
  await getButton(page, 'Pause').click()
  await expect(page.getByRole('timer')).toContainText('Paused')
  const pausedSeconds = await readElapsedSeconds(page)
  await world.phone.fastForward(3000)
  expect(await readElapsedSeconds(page)).toBe(pausedSeconds)
  await getButton(page, 'Resume').click()
  await waitForElapsedSeconds(page, pausedSeconds + 1)
})

test('the record bar shows a take that goes on after leaving the screen', async ({
  page,
}) => {
  await startTake(page)
  await getButton(page, 'Close').click()
  const takeButton = getButton(page, 'Show the take in progress')
  await expect(takeButton).toContainText('Recording')
  await takeButton.click()
  await stopTake(page)
})

test('mic, format and mode are locked during a take', async ({ page }) => {
  await startTake(page)
  await expect(getButton(page, /^Choose microphone…/)).toBeDisabled()
  await expect(getButton(page, /^Choose format…/)).toBeDisabled()
  await expect(getModeSwitch(page)).toBeDisabled()
})

test('Settings is locked during a take', async ({ page }) => {
  await startTake(page)
  await getButton(page, 'Close').click()
  await page.getByRole('tab', { name: 'Settings' }).click()
  await expect(page.getByRole('radio', { name: 'WAV' })).toBeDisabled()
  await expect(
    page.getByRole('switch', { name: 'Prefer stereo' })
  ).toBeDisabled()
  await expect(getModeSwitch(page)).toBeDisabled()
})

test('an overload stays counted after it has passed', async ({
  page,
  world,
}) => {
  await startTake(page)
  await world.update({ sound: 'overload' })
  await world.phone.fastForward(100)
  await world.update({ sound: 'quiet' })
  await world.phone.fastForward(5000)
  await expect(getVisibleText(page, '1 clip')).toBeVisible()
})

test('a call shows the take as paused, with its cause', async ({
  page,
  world,
}) => {
  await startTake(page)
  await world.update({ interruption: 'call' })
  await expect(page.getByRole('timer')).toContainText('Paused')
  await expect(
    getVisibleText(page, 'Interrupted by a call. Tap Resume')
  ).toBeVisible()
})

test('low space is warned of, then the take is saved and says why', async ({
  page,
  world,
}) => {
  await startTake(page)
  await world.update({ freeBytes: 150e6 })
  await expect(getVisibleText(page, 'Low on space').first()).toBeVisible()
  await world.update({ freeBytes: 40e6 })
  await expect(getButton(page, 'Play')).toBeVisible()
  await expect(
    getVisibleText(page, /\d\d stopped: storage was almost full/)
  ).toBeVisible()
})

test('a failed save is shown and can be retried', async ({ page, world }) => {
  await startTake(page)
  await waitForElapsedSeconds(page, 1)
  await world.update({ writeError: 'ioFailed' })
  await expect(
    getVisibleText(page, 'The take could not be saved')
  ).toBeVisible()
  await world.update({ writeError: null })
  await getButton(page, 'Try again').click()
  await expect(getButton(page, 'Play')).toBeVisible()
})

for (const restart of ['reloadJavaScript', 'remountApp']) {
  test(`a take goes on across ${restart}`, async ({ page, world }) => {
    await startTake(page)
    await world[restart]()
    await getButton(page, 'Show the take in progress').click()
    await expect(getMeter(page, 'Bottom mic')).toHaveAttribute(
      'aria-valuetext',
      /^Peak/
    )
    await stopTake(page)
    expect(readSingleTake(world.directories.recordings).status).toBe('complete')
  })
}

test('no live region speaks during a take', async ({ page, world }) => {
  await startTake(page)
  world.phone.dropFrames(500)
  await expect(getVisibleText(page, 'Gap of 0.5 s')).toBeVisible()
  const liveRegions = page.locator('[aria-live], [role=alert], [role=status]')
  await expect(liveRegions.filter({ visible: true })).toHaveCount(0)
})

test.describe('on a phone like an iPhone', () => {
  test.use({
    initialWorld: { phoneModel: 'ios', isUnprocessedBottomOnly: true },
  })

  test('the format shown is the one that will be written', async ({ page }) => {
    await chooseFormat(page, '96 kHz')
    await expect(
      getVisibleText(page, 'The mic does not run at 96 kHz')
    ).toBeVisible()
    await expect(getButton(page, /^Choose format…/)).toContainText(
      'FLAC 24/48 mono'
    )
  })

  test('the report shows what the phone does not tell as unknown', async ({
    page,
  }) => {
    await getModeSwitch(page).click()
    await getButton(page, /^Minimal processing, confirmed/).click()
    await expect(
      page.getByRole('listitem', {
        name: 'Gain control: asked Off, granted Unknown',
      })
    ).toBeVisible()
  })

  test('the meter and a notice are both in view on the smallest phone', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await chooseMic(page, 'Back mic')
    await getModeSwitch(page).click()
    await getButton(page, /^Choose microphone…/).scrollIntoViewIfNeeded()
    await expect(getButton(page, 'Use Bottom mic')).toBeInViewport({ ratio: 1 })
    await expect(getMeter(page, 'Back mic')).toBeInViewport({ ratio: 1 })
  })

  test('one tap resolves a conflict between the mic and the mode', async ({
    page,
  }) => {
    await chooseMic(page, 'Back mic')
    await getModeSwitch(page).click()
    await expect(getButton(page, /^Processing may apply/)).toBeVisible()
    await getButton(page, 'Use Bottom mic').click()
    await expect(
      getButton(page, /^Minimal processing, confirmed/)
    ).toBeVisible()
  })
})

test('the record bar shows the AAC bitrate that the encoder grants', async ({
  page,
}) => {
  await chooseFormat(page, 'AAC', '320 kbps')

  await expect(getButton(page, /^Choose format…/)).toContainText(
    'AAC 256 kbps mono'
  )
})
