import { test as baseTest, expect } from '@playwright/test'
import type { World } from '../../../dev/common/world'
import { serveBuiltPreview } from '../../../dev/server/builtPreview'
import { createTemporaryPhone } from '../../support/createTemporaryPhone'
import { collectPageProblems } from './collectPageProblems'
import { findChromium } from './findChromium'
import { WorldHandle } from './WorldHandle'

export { expect }

/** A blank page that fails its test on a console error or a request to another origin. */
export const browserTest = baseTest.extend({
  launchOptions: [{ executablePath: findChromium() }, { scope: 'worker' }],

  page: async ({ page }, use) => {
    const problems = collectPageProblems(page)
    await use(page)
    expect(problems).toEqual([])
  },
})

type PhoneFixtures = {
  /** Set with `test.use({ initialWorld: { phoneModel: 'ios' } })`. */
  initialWorld: Partial<World>
  /** When false, the test prepares its files and then calls `world.launchApp()`. */
  isLaunchedAtStart: boolean
  world: WorldHandle
}

/** `page` shows the app on a new simulated phone with an empty documents directory. */
export const test = browserTest.extend<PhoneFixtures>({
  initialWorld: [{}, { option: true }],
  isLaunchedAtStart: [true, { option: true }],

  world: [
    async ({ page, initialWorld, isLaunchedAtStart }, use) => {
      const { phone, removePhone } = createTemporaryPhone(initialWorld)
      const server = await serveBuiltPreview(phone, 'development')
      const world = new WorldHandle(phone, server.url, page)
      try {
        if (isLaunchedAtStart) await world.launchApp()
        await use(world)
      } finally {
        // A font that is still to be requested would fail on a closed server.
        await page.close()
        await server.close()
        await removePhone()
      }
    },
    { auto: true },
  ],
})
