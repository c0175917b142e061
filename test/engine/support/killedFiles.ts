import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { copyFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { vi } from 'vitest'
import type { AudioFormat } from '@/types/audioFormat'
import { ENGINE_DIRECTORY } from '../../../scripts/engineDirectory'
import {
  ENGINE_CLI_PATH,
  formatCliOptions,
  recoverAudioFile,
} from './engineCli'
import { runProgram } from './runProgram'
import { getSampleBytes } from './samples'

// The AAC stand-in is another process, which lags behind input that arrives faster than real time.
const MAX_LOSS_SECONDS = { wav: 0, flac: 0.05, alac: 0.15, aac: 0.8 }

async function countRecoverableFrames(path: string): Promise<number> {
  const copyPath = `${path}.copy`
  try {
    await copyFile(path, copyPath)
    return (await recoverAudioFile(copyPath)).frames
  } catch {
    return 0 // The header is not written yet.
  } finally {
    await rm(copyPath, { force: true })
  }
}

/** Records `samples`, and sends SIGKILL once all but the encoder's last block is in the file. */
export async function recordKilledFile(
  path: string,
  format: AudioFormat,
  samples: Float32Array
): Promise<void> {
  const minFrameCount =
    samples.length / format.channels -
    MAX_LOSS_SECONDS[format.container] * format.sampleRateHz
  const child = spawn(ENGINE_CLI_PATH, [
    'record',
    path,
    ...formatCliOptions(format),
  ])
  const exited = once(child, 'exit')
  child.stdin.on('error', () => undefined).write(getSampleBytes(samples))
  try {
    await vi.waitUntil(
      async () => (await countRecoverableFrames(path)) >= minFrameCount,
      { timeout: 50_000 }
    )
  } finally {
    child.kill('SIGKILL')
    await exited
  }
}

/** Resolves with false when the operation finished before reaching `writeIndex`. */
export async function killAtWrite(
  operation: 'recover' | 'tags',
  path: string,
  writeIndex: number
): Promise<boolean> {
  try {
    await runProgram(join(ENGINE_DIRECTORY, 'kill-at-write'), [
      operation,
      path,
      writeIndex,
    ])
    return false
  } catch (error) {
    if (String(error).includes('exited with SIGKILL')) return true
    throw error
  }
}
