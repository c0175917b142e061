import { truncateSync, writeFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { encodeWithFfmpeg } from '../engine/support/referenceTools'
import { runProgram } from '../engine/support/runProgram'
import { startLibrary } from './startLibrary'

const FORMAT = { sampleRateHz: 44100, channels: 1 }
const DURATION_SECONDS = 3 * 3600
const MAX_RESIDENT_BYTES = 64e6

/** 950 MB of sparse silence. A piped WAV has no length in its header, so the file's size gives it. */
async function writeLongWav(path) {
  const header = await encodeWithFfmpeg(
    '-',
    FORMAT,
    new Float32Array(),
    '-c:a pcm_s16le -f wav'
  )
  writeFileSync(path, header)
  truncateSync(path, header.length + DURATION_SECONDS * FORMAT.sampleRateHz * 2)
}

/** Samples the resident size of a process until `task` settles. */
async function measurePeakResidentBytes(processId, task) {
  let isSettled = false
  const completion = task.finally(() => (isSettled = true))
  let peakBytes = 0
  while (!isSettled) {
    const { stdout } = await runProgram('ps', ['-o', 'rss=', '-p', processId])
    peakBytes = Math.max(peakBytes, 1024 * Number(stdout.toString()))
  }
  await completion
  return peakBytes
}

test('the waveform of a 3-hour file without stored peaks is read in bounded memory', async () => {
  const { phone, getPath, launchApp } = await startLibrary()
  await writeLongWav(getPath('Long.wav'))
  const { services, getLibrary } = await launchApp()
  const take = getLibrary().takes.find(({ name }) => name === 'Long')
  expect(take.durationMs).toBe(DURATION_SECONDS * 1000)

  const peakBytes = await measurePeakResidentBytes(
    phone.getState().processId,
    services.audioEngine.readPeaks(getPath('Long.wav'))
  )

  expect(peakBytes).toBeLessThan(MAX_RESIDENT_BYTES)
})
