import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '../support/fixtures'
import { WIDE_VIEWPORT } from '../support/WorldHandle'

test.use({ viewport: WIDE_VIEWPORT })

function getPanel(page) {
  return page.getByRole('complementary', { name: 'Simulator' })
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the panel passes axe in the ${colorScheme} theme`, async ({
    page,
    world,
  }) => {
    await page.emulateMedia({ colorScheme })
    await world.update({ sound: 'tone', hasInterface: true, isLocked: true })

    const results = await new AxeBuilder({ page }).include('#shell').analyze()

    expect(results.violations).toEqual([])
  })
}

test('no control of the panel can be mistaken for one of the app', async ({
  page,
}) => {
  const panel = getPanel(page)
  const name = /record|pause|resume|stop|play|done|choose microphone/i

  await expect(panel).toBeVisible()
  await expect(panel.getByRole('button', { name })).toHaveCount(0)
  await expect(panel.getByRole('radio')).toHaveCount(0)
  await expect(panel.getByRole('meter')).toHaveCount(0)
})

test('a phone-sized window shows the app alone', async ({ page }) => {
  const viewport = { width: 430, height: 932 }

  await page.setViewportSize(viewport)

  await expect(getPanel(page)).toHaveCount(0)
  expect(await page.locator('#app').boundingBox()).toMatchObject(viewport)
})

test('a control of the panel changes the world', async ({ page, world }) => {
  await page.getByLabel('Connect earbuds').check()
  await page.getByLabel('Interruption').selectOption('Alarm')

  await expect
    .poll(() => world.phone.getState().world)
    .toMatchObject({ hasEarbuds: true, interruption: 'alarm' })
})

test('locking hides the app until the phone is unlocked', async ({ page }) => {
  const settingsTab = page.getByRole('tab', { name: 'Settings' })

  await page.getByLabel('Lock the screen').check()
  await expect(settingsTab).toBeHidden()

  await page.getByRole('button', { name: 'Unlock' }).click()
  await expect(settingsTab).toBeVisible()
})

test('force-close kills the process, reloads the page and keeps the world', async ({
  page,
  world,
}) => {
  await world.update({ hasHeadset: true })
  const { processId } = world.phone.getState()

  const reloaded = page.waitForEvent('load')
  await page.getByRole('button', { name: 'Force-close' }).click()
  await reloaded

  expect(() => process.kill(processId, 0)).toThrow('ESRCH')
  await expect(page.getByLabel('Plug in a headset')).toBeChecked()
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible()
})

test('a killed app stays closed until it is launched', async ({
  page,
  world,
}) => {
  await world.killApp()
  await expect(page.locator('#app')).toBeEmpty()

  await page.getByRole('button', { name: 'Launch Baretake' }).click()
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible()
})

test('a second tab takes the phone over', async ({ page, context, world }) => {
  const secondPage = await context.newPage()
  await secondPage.goto(world.url)

  await expect(page.getByText('open in another tab')).toBeVisible()
  await expect(secondPage.getByRole('tab', { name: 'Settings' })).toBeVisible()
})

test('a sound file that is not audio gets a message', async ({ page }) => {
  await page.getByLabel('Use a sound file').setInputFiles({
    name: 'notes.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from('not audio'),
  })

  await expect(getPanel(page).getByRole('alert')).toHaveText(
    'This browser cannot decode notes.wav.'
  )
})
