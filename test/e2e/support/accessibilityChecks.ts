import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

const MIN_TARGET_SIZE = 44
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const CONTROL_ROLES = [
  'button',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const

function getControls(page: Page, name?: RegExp) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce(
    (controls, roleControls) => controls.or(roleControls)
  )
}

export async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`)
  )
}

export function listUnnamedControls(page: Page) {
  return getControls(page, /^$/).evaluateAll((controls) =>
    controls.map((control) => control.outerHTML)
  )
}

export function listUndersizedControls(page: Page) {
  return getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < minSize
        )
        .map((control) => control.outerHTML),
    MIN_TARGET_SIZE
  )
}
