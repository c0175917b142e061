import { expect, test } from '../support/fixtures'
import { getButton, getVisibleText } from '../support/locators'
import {
  chooseMic,
  getMeter,
  getMicRadio,
  openMicPicker,
  readPeakDb,
} from '../support/recorderSteps'

test('a meter gives the peak in dBFS', async ({ page, world }) => {
  await world.update({ sound: 'tone', toneLevelDbfs: -20 })
  await openMicPicker(page)
  await expect.poll(() => readPeakDb(page, 'Bottom mic')).toBe(-20)
  await expect(getVisibleText(page, 'RMS −23.0 • live')).toBeVisible()
})

test('external mics appear and leave as they are plugged', async ({
  page,
  world,
}) => {
  await openMicPicker(page)
  await world.update({ hasInterface: true })
  await expect(getMeter(page, 'USB interface')).toHaveAttribute(
    'aria-valuetext',
    /^Peak/
  )
  await world.update({ hasInterface: false })
  await expect(getMicRadio(page, 'USB interface')).toBeHidden()
})

test('the stereo toggle appears only for a mic that supports it', async ({
  page,
}) => {
  const stereoSwitch = page.getByRole('switch', { name: 'Record in stereo' })
  await openMicPicker(page)
  await getMicRadio(page, 'Back mic').click()
  await expect(stereoSwitch).toBeVisible()
  await getMicRadio(page, 'Bottom mic').click()
  await expect(stereoSwitch).toBeHidden()
})

test('the chosen mic is still chosen after a restart', async ({
  page,
  world,
}) => {
  await chooseMic(page, 'Front mic')
  await world.forceClose()
  await openMicPicker(page)
  await expect(getMicRadio(page, 'Front mic')).toBeChecked()
})

test('closing the sheet releases every input', async ({ page, world }) => {
  const listOpenInputs = () => world.phone.getState().openInputs
  await openMicPicker(page)
  await expect.poll(listOpenInputs).toHaveLength(3)
  await getButton(page, 'Done').click()
  await expect.poll(listOpenInputs).toEqual([])
})

test.describe('before the permission has been asked', () => {
  test.use({ initialWorld: { microphonePermission: 'undetermined' } })

  test('the sheet explains it, then lists the mics', async ({ page }) => {
    await openMicPicker(page)
    await getButton(page, 'Continue').click()
    await expect(getMicRadio(page, 'Bottom mic')).toBeChecked()
  })
})

test.describe('with the permission denied', () => {
  test.use({ initialWorld: { microphonePermission: 'denied' } })

  test('the sheet opens Settings, and lists the mics on return', async ({
    page,
    world,
  }) => {
    await openMicPicker(page)
    await getButton(page, 'Open Settings').click()
    await expect
      .poll(() => world.phone.getState().world.foregroundApp)
      .toBe('settings')
    await world.update({
      microphonePermission: 'granted',
      foregroundApp: 'baretake',
    })
    await expect(getMeter(page, 'Bottom mic')).toHaveAttribute(
      'aria-valuetext',
      /^Peak/
    )
  })
})

test.describe('on a phone that hears one mic at a time', () => {
  test.use({ initialWorld: { phoneModel: 'ios', sound: 'tone' } })

  test('a reading that is not live is shown as held, with its age', async ({
    page,
  }) => {
    await openMicPicker(page)
    await expect(getMeter(page, 'Back mic')).toHaveAttribute(
      'aria-valuetext',
      /^Peak/
    )
    await page.getByRole('radio', { name: 'Selected only' }).click()
    await expect(getMicRadio(page, 'Back mic')).toContainText(/held [3-9] s/)
  })

  test('the loudest mic is marked', async ({ page }) => {
    await openMicPicker(page)
    await expect(getMicRadio(page, 'Bottom mic')).toHaveAccessibleName(
      /loudest/,
      { timeout: 30_000 }
    )
  })

  test('a mic that the phone ignores says so and has no meter', async ({
    page,
    world,
  }) => {
    await world.update({ ignoredMic: 'front' })
    await openMicPicker(page)
    await expect(getMicRadio(page, 'Front mic')).toContainText(
      'The phone uses Bottom mic instead.'
    )
    await expect(getMeter(page, 'Front mic')).toBeHidden()
  })
})
