import { join } from 'node:path'
import type { Container } from '@/types/audioFormat'
import { ENGINE_DIRECTORY } from '../../../scripts/engineDirectory'
import { runProgram, type ProgramArgument } from './runProgram'
import { getSampleBytes } from './samples'

export const ENGINE_CLI_PATH = join(ENGINE_DIRECTORY, 'engine-cli')

export const FILE_EXTENSIONS: Record<Container, string> = {
  wav: 'wav',
  flac: 'flac',
  alac: 'm4a',
  aac: 'm4a',
}

export type CliOptions = {
  container: Container
  sampleRateHz?: number
  channels?: number
  bitDepth?: number | null
  bitrateKbps?: number | null
  fromFrame?: number
  toFrame?: number
}

export type FileDescription = {
  container: Container
  sampleRateHz: number
  bitDepth: number | null
  channels: number
  frames: number
}

export function formatCliOptions(options: CliOptions): string[] {
  return Object.entries({
    '--container': options.container,
    '--rate': options.sampleRateHz,
    '--channels': options.channels,
    '--bits': options.bitDepth,
    '--kbps': options.bitrateKbps,
    '--from-frame': options.fromFrame,
    '--to-frame': options.toFrame,
  }).flatMap(([name, value]) => (value == null ? [] : [name, String(value)]))
}

/** Resolves with the printed JSON, or rejects with the cause on stderr. */
export async function runEngineCli<Result = FileDescription>(
  cliArguments: ProgramArgument[],
  input?: Uint8Array
): Promise<Result> {
  const { stdout } = await runProgram(ENGINE_CLI_PATH, cliArguments, input)
  return JSON.parse(stdout.toString())
}

export function recordFile(
  path: string,
  format: CliOptions,
  samples: Float32Array
) {
  return runEngineCli(
    ['record', path, ...formatCliOptions(format)],
    getSampleBytes(samples)
  )
}

export function probeFile(path: string) {
  return runEngineCli(['probe', path])
}

export function recoverAudioFile(path: string) {
  return runEngineCli(['recover', path])
}

export async function readPeaks(path: string): Promise<number[]> {
  return (await runEngineCli<{ peaks: number[] }>(['peaks', path])).peaks
}

/** Ignores `options.channels`: a conversion keeps the source's. */
export function convertFile(
  sourcePath: string,
  destinationPath: string,
  options: CliOptions
) {
  const cliOptions = formatCliOptions({ ...options, channels: undefined })
  return runEngineCli(['convert', sourcePath, destinationPath, ...cliOptions])
}
