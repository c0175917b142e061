import type { Page } from '@playwright/test'

function recordScheduledBuffers() {
  const { start } = AudioBufferSourceNode.prototype
  window.scheduledBuffers = []
  AudioBufferSourceNode.prototype.start = function (startTime) {
    window.scheduledBuffers.push(this.buffer)
    start.call(this, startTime)
  }
}

/** Returns a function that gives the left channel of what the page has since sent to Web Audio. */
export async function observePlayback(page: Page) {
  await page.evaluate(recordScheduledBuffers)
  return async function getPlayedSamples() {
    const chunks = await page.evaluate(() =>
      window.scheduledBuffers.map((buffer) => buffer.getChannelData(0))
    )
    return Float32Array.from(chunks.flatMap((chunk) => [...chunk]))
  }
}
