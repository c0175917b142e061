import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { CONTAINERS } from '@/types/audioFormat'
import { ENGINE_DIRECTORY } from '../../scripts/engineDirectory'
import { FILE_EXTENSIONS, recordFile } from '../engine/support/engineCli'
import { encodeWithFfmpeg } from '../engine/support/referenceTools'
import { runProgram, splitOptions } from '../engine/support/runProgram'
import { generateVoice } from '../engine/support/signals'
import { getTestFormat } from '../engine/support/testFormats'

const MAGIC_COOKIE_SIZE = 24
const COOKIE_BOX_HEADER = '\0\0\0\x24alac\0\0\0\0'

const FFMPEG_OPTIONS_BY_FILE_NAME = {
  'ffmpeg-16.wav': '-ac 1 -c:a pcm_s16le',
  'ffmpeg-rf64.wav': '-c:a pcm_s24le -rf64 always -write_bext 1',
  'ffmpeg-alac-16.m4a': '-ac 1 -c:a alac -sample_fmt s16p',
  'ffmpeg-alac-24.m4a': '-c:a alac -max_prediction_order 30',
  'ffmpeg-alac-quicktime.m4a': '-c:a alac -ar 96000 -f mov',
  'ffmpeg-aac.m4a': '-c:a aac -b:a 64k -movflags faststart',
}

async function generateAudioFiles(
  directory: string,
  frameCount: number
): Promise<string[]> {
  const format = { sampleRateHz: 48000, channels: 2 }
  const samples = generateVoice({
    ...format,
    frameCount,
    amplitude: 0.01,
  })
  const ownFiles = CONTAINERS.map(async (container) => {
    const path = join(
      directory,
      `${frameCount}-${container}.${FILE_EXTENSIONS[container]}`
    )
    await recordFile(path, getTestFormat(container), samples)
    // No write has this index, so the sample tags are written in full.
    await runProgram(join(ENGINE_DIRECTORY, 'kill-at-write'), [
      'tags',
      path,
      1000,
    ])
    return path
  })
  const ffmpegFiles = Object.entries(FFMPEG_OPTIONS_BY_FILE_NAME).map(
    async ([fileName, options]) => {
      const path = join(directory, `${frameCount}-${fileName}`)
      await encodeWithFfmpeg(path, format, samples, options)
      return path
    }
  )
  return Promise.all([...ownFiles, ...ffmpegFiles])
}

async function extractCookieAndFirstPacket(path: string): Promise<Buffer> {
  const bytes = readFileSync(path)
  const cookieOffset =
    bytes.lastIndexOf(COOKIE_BOX_HEADER) + COOKIE_BOX_HEADER.length
  const { stdout: packet } = await runProgram('ffmpeg', [
    '-i',
    path,
    ...splitOptions('-map 0:a -c copy -frames 1 -f data -'),
  ])
  const cookie = bytes.subarray(cookieOffset, cookieOffset + MAGIC_COOKIE_SIZE)
  return Buffer.concat([cookie, packet])
}

/** Replaces `directory` with one that holds a subdirectory of valid inputs for each target. */
export async function generateSeeds(directory: string): Promise<void> {
  rmSync(directory, { recursive: true, force: true })
  mkdirSync(directory, { recursive: true })

  function writeSeed(target: string, fileName: string, bytes: Buffer): void {
    mkdirSync(join(directory, target), { recursive: true })
    writeFileSync(join(directory, target, fileName), bytes)
  }

  // Short files run fastest, and long ones have several packets.
  const shortPaths = await generateAudioFiles(directory, 100)
  const longPaths = await generateAudioFiles(directory, 4200)
  for (const path of [...shortPaths, ...longPaths]) {
    const fileName = basename(path)
    const bytes = readFileSync(path)
    writeSeed('repair', fileName, bytes)
    writeSeed('repair', `truncated-${fileName}`, bytes.subarray(0, -100))
    if (fileName.endsWith('.wav')) writeSeed('wavReader', fileName, bytes)
    if (fileName.endsWith('.m4a')) writeSeed('m4aReader', fileName, bytes)
    if (fileName.includes('alac')) {
      writeSeed('alacPacket', fileName, await extractCookieAndFirstPacket(path))
    }
  }
}
