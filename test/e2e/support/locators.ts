import type { Locator, Page } from '@playwright/test'

export function getButton(
  container: Page | Locator,
  name: string | RegExp
): Locator {
  return container.getByRole('button', { name, exact: true })
}

/** Screens below the top one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true })
}
