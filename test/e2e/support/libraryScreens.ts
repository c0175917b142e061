import type { Locator, Page } from '@playwright/test'
import { getButton } from './locators'

/** The rows of the Recordings list, whose names join a date and a mic with a bullet. */
export function getTakeRows(page: Page): Locator {
  return page.getByRole('button', { name: /\d\d:\d\d • / })
}

export async function openTake(page: Page, takeName: string) {
  await getTakeRows(page)
    .filter({ has: page.getByText(takeName, { exact: true }) })
    .click()
}

export async function enterTrimTime(
  page: Page,
  edge: 'start' | 'end',
  time: string
) {
  await page.getByRole('button', { name: `Edit ${edge}` }).click()
  await page.getByRole('dialog').getByRole('textbox').fill(time)
  await getButton(page, 'Save').click()
}

/** Drags horizontally from the centre of `target`. */
export async function dragHorizontally(target: Locator, distance: number) {
  const box = await target.boundingBox()
  if (!box) throw new Error('the drag target is not visible')
  const { mouse } = target.page()
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2]
  await mouse.move(x, y)
  await mouse.down()
  await mouse.move(x + distance, y, { steps: 12 })
  await mouse.up()
}
