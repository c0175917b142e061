import { readdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { storeTake } from '../../support/storeTake'
import { expect, test } from '../support/fixtures'
import { dragHorizontally, getTakeRows } from '../support/libraryScreens'
import { getButton } from '../support/locators'

test.use({ isLaunchedAtStart: false })

test('a swipe moves a take to Recently Deleted, and Restore brings it back', async ({
  page,
  world,
}) => {
  await storeTake(world.phone, { name: 'Owl' })
  await world.launchApp()
  await dragHorizontally(getTakeRows(page), -180)
  await expect(page.getByText('No recordings yet')).toBeVisible()
  await page.getByRole('tab', { name: 'Recently Deleted' }).click()
  await getButton(page, 'Restore Owl').click()
  await page.getByRole('tab', { name: 'Recordings' }).click()
  await expect(getTakeRows(page)).toBeInViewport({ ratio: 1 })
})

test('a search without results offers to show all takes', async ({
  page,
  world,
}) => {
  await storeTake(world.phone)
  await world.launchApp()
  await page.getByRole('searchbox').fill('heron')
  await expect(page.getByText('No results')).toBeVisible()
  await getButton(page, 'Show all').click()
  await expect(getTakeRows(page)).toHaveCount(1)
})

test('a missing file is marked, and Remove clears its row', async ({
  page,
  world,
}) => {
  rmSync((await storeTake(world.phone, { name: 'Owl' })).audioPath)
  await world.launchApp()
  await expect(page.getByText('File missing')).toBeVisible()
  await getButton(page, 'Remove Owl').click()
  await expect(page.getByText('No recordings yet')).toBeVisible()
})

test('the list says why a file is not shown', async ({ page, world }) => {
  writeFileSync(
    join(world.directories.recordings, 'Notes.wav'),
    'This text is not an audio file.'
  )
  await world.launchApp()
  await expect(
    page.getByText(/“Notes.wav” is not shown. The file is/)
  ).toBeVisible()
})

test('a take that recovery cannot read says so and offers Delete', async ({
  page,
  world,
}) => {
  const { audioPath } = await storeTake(world.phone, {
    name: 'Owl',
    status: 'recording',
  })
  writeFileSync(audioPath, 'This text is not an audio file.')
  await world.launchApp()
  await expect(
    page.getByText('Unfinished, and could not be recovered')
  ).toBeVisible()
  await expect(getButton(page, 'Delete Owl')).toBeVisible()
})

test('the row of the active take opens the Record screen', async ({
  page,
  world,
}) => {
  await world.launchApp()
  await getButton(page, 'Record').click()
  await expect(getButton(page, 'Close')).toBeVisible()
  await getButton(page, 'Record').click()
  await expect(getButton(page, 'Stop')).toBeVisible()
  await getButton(page, 'Close').click()
  await getTakeRows(page).filter({ hasText: 'In progress' }).click()
  await expect(getButton(page, 'Stop')).toBeVisible()
})

test('Delete All removes the files only after confirmation', async ({
  page,
  world,
}) => {
  const deletion = {
    status: 'deleted',
    statusBeforeDeletion: 'complete',
    deletedAt: new Date().toISOString(),
  }
  await storeTake(world.phone, { name: 'Owl', ...deletion })
  await storeTake(world.phone, { name: 'Fox', ...deletion })
  await world.launchApp()
  await page.getByRole('tab', { name: 'Recently Deleted' }).click()
  await getButton(page, 'Delete All').click()
  await expect(page.getByText('Delete 2 recordings for good?')).toBeVisible()
  expect(readdirSync(world.directories.recordings)).toHaveLength(4)
  await getButton(page, 'Delete').click()
  await expect(page.getByText('Nothing deleted')).toBeVisible()
  expect(readdirSync(world.directories.recordings)).toEqual([])
})
