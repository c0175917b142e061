import type { Page } from '@playwright/test'
import { stallJavaScript } from '../../../dev/browser/stallJavaScript'
import type { World } from '../../../dev/common/world'
import type { SimulatedPhone } from '../../../dev/phone/SimulatedPhone'

export const WIDE_VIEWPORT = { width: 1280, height: 900 }

/** The panel's controls, for a test. Each resolves once the page has caught up with the phone. */
export class WorldHandle {
  constructor(
    /** For what needs no page: getState, playClip, dropFrames and fastForward. */
    readonly phone: SimulatedPhone,
    readonly url: string,
    private readonly page: Page
  ) {}

  get directories() {
    return this.phone.sandbox.directories
  }

  async update(changes: Partial<World>) {
    await this.phone.updateWorld(changes)
    await this.waitForPage()
  }

  /** Sends SIGKILL and leaves the app closed, so that the test can change its files. */
  async killApp() {
    await this.phone.killApp()
    await this.waitForPage()
  }

  async launchApp() {
    this.phone.launchApp()
    if (!this.isPageOpen()) await this.page.goto(this.url)
    await this.waitForPage()
  }

  /** Sends SIGKILL and relaunches. */
  async forceClose() {
    await this.phone.forceClose()
    await this.waitForPage()
  }

  /** Starts a new JavaScript runtime while the core keeps running. */
  async reloadJavaScript() {
    await this.page.reload()
    await this.waitForPage()
  }

  /** Mounts App again in the same runtime, as when Android recreates the activity. */
  async remountApp() {
    const viewport = this.page.viewportSize()
    await this.page.setViewportSize(WIDE_VIEWPORT)
    await this.page.getByRole('button', { name: 'Mount again' }).click()
    await this.page.setViewportSize(viewport)
  }

  async stallJavaScript(durationMs: number) {
    await this.page.evaluate(stallJavaScript, durationMs)
  }

  private isPageOpen() {
    return this.page.url() !== 'about:blank'
  }

  private async waitForPage() {
    if (!this.isPageOpen()) return
    await this.page.waitForFunction(({ processId, worldRevision }) => {
      const shell = document.querySelector<HTMLElement>('.shell')
      return (
        shell?.dataset.processId === String(processId) &&
        Number(shell.dataset.worldRevision) >= worldRevision
      )
    }, this.phone.getState())
  }
}
