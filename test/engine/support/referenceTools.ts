import { copyFloatSamples } from '../../../dev/common/copyFloatSamples'
import { runProgram, splitOptions } from './runProgram'
import { getSampleBytes } from './samples'

export type FfprobeReport = {
  stream: Record<string, string | number>
  tags: Record<string, string>
  chapters: { start: number; tags?: { title?: string } }[]
}

/** Rejects when ffmpeg reports a decoding error, even one that it conceals. */
export async function decodeWithFfmpeg(path: string): Promise<Float32Array> {
  const { stdout, stderr } = await runProgram('ffmpeg', [
    ...splitOptions('-v error -i'),
    path,
    ...splitOptions('-f f32le -'),
  ])
  if (stderr !== '') throw new Error(`ffmpeg reported: ${stderr}`)
  return copyFloatSamples(stdout)
}

export async function decodeWithSox(path: string): Promise<Float32Array> {
  const { stdout } = await runProgram('sox', [
    path,
    ...splitOptions('-t f32 -'),
  ])
  return copyFloatSamples(stdout)
}

/** With "-" as the path, resolves with the bytes of the piped output. */
export async function encodeWithFfmpeg(
  path: string,
  format: { sampleRateHz: number; channels: number },
  samples: Float32Array,
  outputOptions: string
): Promise<Buffer> {
  const inputOptions = `-f f32le -ar ${format.sampleRateHz} -ac ${format.channels} -i -`
  const { stdout } = await runProgram(
    'ffmpeg',
    [...splitOptions(`-v error ${inputOptions} ${outputOptions}`), path],
    getSampleBytes(samples)
  )
  return stdout
}

/** Writes the WAV or FLAC that the path's extension names. Starts far quicker than ffmpeg. */
export async function encodeWithSox(
  path: string,
  format: { sampleRateHz: number; channels: number; bitDepth: number },
  samples: Float32Array
): Promise<void> {
  const inputOptions = `-t f32 -r ${format.sampleRateHz} -c ${format.channels} -`
  await runProgram(
    'sox',
    [
      ...splitOptions(`--no-dither ${inputOptions} -b ${format.bitDepth}`),
      path,
    ],
    getSampleBytes(samples)
  )
}

export async function probeWithFfprobe(path: string): Promise<FfprobeReport> {
  const { stdout } = await runProgram('ffprobe', [
    ...splitOptions(
      '-v error -of json -select_streams a -show_streams -show_format -show_chapters'
    ),
    path,
  ])
  const { streams, format, chapters } = JSON.parse(stdout.toString())
  return { stream: streams[0], tags: format.tags ?? {}, chapters }
}

/** Rejects on any error or warning of `flac -t`, such as a missing MD5 or length. */
export async function verifyWithFlac(path: string): Promise<void> {
  const { stderr } = await runProgram('flac', ['--test', '--silent', path])
  if (stderr.trim() !== '') throw new Error(`flac reported: ${stderr}`)
}

export async function listWithMetaflac(
  path: string,
  blockType: string
): Promise<string> {
  const { stdout } = await runProgram('metaflac', [
    ...splitOptions(`--list --no-utf8-convert --block-type=${blockType}`),
    path,
  ])
  return stdout.toString()
}
