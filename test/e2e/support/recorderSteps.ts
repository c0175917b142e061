import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, type Page } from '@playwright/test'
import type { Take } from '@/types/take'
import { getButton } from './locators'

export function getMicRadio(page: Page, micName: string) {
  return page.getByRole('radio', { name: new RegExp(`^${micName},`) })
}

export function getMeter(page: Page, micName: string) {
  return page.getByRole('meter', { name: `${micName} level`, exact: true })
}

export async function readPeakDb(page: Page, micName: string) {
  return Number(await getMeter(page, micName).getAttribute('aria-valuenow'))
}

export function openMicPicker(page: Page) {
  return getButton(page, /^Choose microphone…/).click()
}

export async function chooseMic(page: Page, micName: string) {
  await openMicPicker(page)
  await getMicRadio(page, micName).click()
  await getButton(page, 'Done').click()
}

export async function chooseFormat(page: Page, ...optionNames: string[]) {
  await getButton(page, /^Choose format…/).click()
  for (const name of optionNames) {
    await page.getByRole('radio', { name, exact: true }).click()
  }
  await getButton(page, 'Done').click()
}

export async function openRecordScreen(page: Page) {
  await getButton(page, 'Record').click()
  await expect(page.getByRole('timer')).toContainText('Ready')
}

/** From the Record screen. */
export async function startTake(page: Page) {
  await getButton(page, 'Record').click()
  await expect(page.getByRole('timer')).toContainText('Recording')
}

export async function readElapsedSeconds(page: Page) {
  const text = await page.getByRole('timer').innerText()
  const [, minutes, seconds] = /(\d\d):(\d\d)/.exec(text) ?? []
  return Number(minutes) * 60 + Number(seconds)
}

export async function waitForElapsedSeconds(page: Page, seconds: number) {
  await expect
    .poll(() => readElapsedSeconds(page), {
      timeout: (seconds + 30) * 1000,
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(seconds)
}

/** Ends on Take Detail. */
export async function stopTake(page: Page) {
  await getButton(page, 'Stop').click()
  await expect(getButton(page, 'Play')).toBeVisible()
}

/** The stored take of a directory that must hold exactly one. */
export function readSingleTake(
  directory: string
): Take & { audioPath: string } {
  const jsonNames = readdirSync(directory).filter((name) =>
    name.endsWith('.json')
  )
  expect(jsonNames).toHaveLength(1)
  const take: Take = JSON.parse(
    readFileSync(join(directory, ...jsonNames), 'utf8')
  )
  return { ...take, audioPath: join(directory, take.filePath) }
}
