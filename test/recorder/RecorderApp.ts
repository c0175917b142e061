import { copyFileSync, existsSync } from 'node:fs'
import { join } from 'node:path'
import { expect } from 'vitest'
import { identifyRoute } from '@/features/inputs/inputDevices'
import { listRecordNotices } from '@/features/recorder/listRecordNotices'
import type { Settings } from '@/types/settings'
import type { World } from '../../dev/common/world'
import type { SimulatedPhone } from '../../dev/phone/SimulatedPhone'
import { decodeWithFfmpeg } from '../engine/support/referenceTools'
import { launchStores } from '../support/launchStores'
import { connectServices } from '../support/connectServices'
import { startSimulatedPhone } from '../support/startSimulatedPhone'

export const PHONE_MODELS = ['ideal', 'ios', 'android'] as const

export const INPUT_IDS = {
  bottom: 'builtIn:bottom',
  front: 'builtIn:front',
  back: 'builtIn:back',
  earbuds: 'bluetooth:Earbuds',
  headset: 'wiredHeadset:Headset',
  interface: 'usb:USB interface',
}

/** The app's stores on a simulated phone with the real core, driven as the screens drive them. */
class RecorderApp {
  stores: Awaited<ReturnType<typeof launchStores>>
  /** Every toast since the latest launch. */
  toasts = []

  constructor(readonly phone: SimulatedPhone) {}

  get recorder() {
    return this.stores.recorder.getState()
  }

  get comparison() {
    return this.stores.inputs.comparison.getState()
  }

  get takeInput() {
    return this.stores.inputs.takeInput.getState()
  }

  get takes() {
    return this.stores.takes.getState().takes
  }

  get openMicIds() {
    return this.phone.getState().openInputs.map(({ micId }) => micId)
  }

  get toastText() {
    return this.toasts.map(({ message }) => message).join('\n')
  }

  get notices() {
    const { t } = this.stores.i18n
    const { input, soundChannel } = this.takeInput
    if (!input) return undefined
    const routedMic = identifyRoute(
      t,
      this.stores.inputs.list.getState().inputs,
      input.route
    )
    const { settings } = this.stores.settings.getState()
    return listRecordNotices(t, { input, routedMic, settings, soundChannel })
  }

  /** Starts a new JavaScript runtime, whether or not the engine was restarted. */
  async launchJavaScript() {
    this.stores?.stopStores()
    this.stores = await launchStores(connectServices(this.phone))
    const toasts = [...this.stores.toasts.getState().toasts]
    this.toasts = toasts
    this.stores.toasts.subscribe((state) => {
      toasts.push(...state.toasts.filter((toast) => !toasts.includes(toast)))
    })
  }

  async forceClose() {
    await this.phone.forceClose()
    await this.launchJavaScript()
  }

  updateSettings(changes: Partial<Settings>) {
    return this.stores.settings.getState().updateSettings(changes)
  }

  /** Returns the function that closes the sheet. */
  openPicker() {
    return this.stores.inputs.addConsumer('picker')
  }

  getRowState(micId: keyof typeof INPUT_IDS) {
    return this.comparison.statuses[INPUT_IDS[micId]]?.state
  }

  getRowChannels(micId: keyof typeof INPUT_IDS) {
    return this.comparison.getMeter(INPUT_IDS[micId]).getState().channels
  }

  async openRecordScreen() {
    const closeScreen = this.stores.inputs.addConsumer('recordScreen')
    await expect.poll(() => this.takeInput.input).not.toBeNull()
    return closeScreen
  }

  /** Starts a take and delivers `durationMs` of audio ahead of real time. */
  async startTake(durationMs = 1000) {
    await this.recorder.startTake()
    expect(this.recorder.phase, this.toastText).toBe('recording')
    await this.phone.fastForward(durationMs)
  }

  /** Resolves once the take that began on the earbuds has switched to another mic. */
  async unplugEarbuds() {
    await this.phone.updateWorld({ hasEarbuds: false })
    await expect.poll(() => this.recorder.take.segments).toHaveLength(2)
  }

  /** After a fast-forward, the encoder may still be behind. */
  async waitForFramesOnDisk(frameCount: number) {
    const { recoverAudioFile } = this.stores.services.audioEngine
    const path = this.getAudioPath(this.takes[0])
    const copyPath = join(this.phone.sandbox.directories.cache, 'copy')
    await expect
      .poll(async () => {
        copyFileSync(path, copyPath)
        return (await recoverAudioFile(copyPath)).frameCount
      })
      .toBeGreaterThan(frameCount)
  }

  async stopTake() {
    await this.recorder.stopTake()
    expect(this.recorder.phase, this.recorder.saveErrorMessage).toBe('idle')
    return this.takes[0]
  }

  /** Stop resolves before the audio is tagged. The removal of the journal follows that. */
  async waitForTags(take = this.takes[0]) {
    const journalPath = this.stores.takes.getState().getJournalPath(take.id)
    await expect.poll(() => existsSync(journalPath)).toBe(false)
  }

  async recordTake(durationMs = 1000) {
    await this.startTake(durationMs)
    return this.stopTake()
  }

  getAudioPath(take) {
    return this.stores.takes.getState().getAudioPath(take)
  }

  decodeTake(take) {
    return decodeWithFfmpeg(this.getAudioPath(take))
  }
}

export async function launchApp(
  world: Partial<World> = {},
  settings: Partial<Settings> = {}
) {
  const app = new RecorderApp(startSimulatedPhone(world).phone)
  await app.launchJavaScript()
  await app.updateSettings(settings)
  return app
}
