import { mkdirSync, readdirSync } from 'node:fs'
import { dirname, join, resolve } from 'node:path'
import {
  decodeWithFfmpeg,
  encodeWithSox,
} from '../../engine/support/referenceTools'
import { findMismatch } from '../../engine/support/samples'
import { generateVoice } from '../../engine/support/signals'
import { findChromium } from '../support/findChromium'
import { browserTest, expect } from '../support/fixtures'
import { observePlayback } from '../support/observePlayback'
import { startDevServer } from '../support/startDevServer'

/** The format of Chromium's fake microphone, so that it converts nothing. */
const MICROPHONE_FORMAT = { sampleRateHz: 44100, channels: 1, bitDepth: 16 }
const MICROPHONE_NAME = 'Fake Audio Input 1'
const SOUND_PATH = resolve('build/preview/microphone.wav')
const SOUND = generateVoice({ ...MICROPHONE_FORMAT, frameCount: 22050 })

function containsSamples(samples: Float32Array, excerpt: Float32Array) {
  const tolerance = 2 ** -14
  return samples.some((_, start) => {
    const candidate = samples.subarray(start, start + excerpt.length)
    return findMismatch(candidate, excerpt, tolerance) === null
  })
}

const test = browserTest.extend({
  devServer: async ({ page }, use, testInfo) => {
    const documentsDirectory = testInfo.outputPath('documents')
    let server

    async function stop() {
      await page.goto('about:blank')
      await server?.stopServer()
    }

    async function start() {
      const previousPort = server && new URL(server.url).port
      server = await startDevServer(documentsDirectory, previousPort)
      await page.goto(server.url)
    }

    await use({ documentsDirectory, start, stop })
    await stop()
  },
})

test.use({
  permissions: ['microphone'],
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${SOUND_PATH}`,
    ],
  },
})

// In sequence, because the servers share Vite's dependency cache.
test.describe.configure({ mode: 'default', timeout: 240_000 })

test.beforeAll(async () => {
  mkdirSync(dirname(SOUND_PATH), { recursive: true })
  await encodeWithSox(SOUND_PATH, MICROPHONE_FORMAT, SOUND)
})

test('npm run dev serves the app in one page load', async ({
  page,
  devServer,
}) => {
  let loadCount = 0
  page.on('load', () => loadCount++)

  await devServer.start()

  await expect(page.getByText('No recordings yet')).toBeVisible()
  expect(loadCount).toBe(1)
})

test("sound from the browser's microphone is recorded, played and kept across a restart", async ({
  page,
  devServer,
}) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true })
  const { documentsDirectory } = devServer
  await devServer.start()

  await test.step('record three seconds', async () => {
    await page.getByRole('button', { name: 'Choose microphone…' }).click()
    await page.getByRole('radio', { name: MICROPHONE_NAME }).click()
    await getButton('Done').click()
    await getButton('Record').click()
    await expect(page.getByText('Ready', { exact: true })).toBeVisible()
    await getButton('Record').click()
    await expect(page.getByRole('timer')).toHaveText(/00:(0[3-9]|[1-5]\d)/)
    await getButton('Stop').click()
    await expect(getButton('Play')).toBeVisible()
  })

  const fileNames = readdirSync(documentsDirectory)
  const fileName = fileNames.find((name) => name.endsWith('.flac'))
  const recorded = await decodeWithFfmpeg(join(documentsDirectory, fileName))
  expect(containsSamples(recorded, SOUND.subarray(0, 2205))).toBe(true)

  await test.step('play the whole take', async () => {
    const getPlayedSamples = await observePlayback(page)
    await getButton('Play').click()
    await expect
      .poll(async () => findMismatch(await getPlayedSamples(), recorded))
      .toBeNull()
  })

  await test.step('restart the server', async () => {
    await devServer.stop()
    await devServer.start()
    await expect(page.getByText(fileName.replace('.flac', ''))).toBeVisible()
  })
})
