import { randomUUID } from 'node:crypto'
import { createTake } from '@/features/takes/createTake'
import { createFileName } from '@/features/takes/naming/fileNames'
import type { InputSegment, Take } from '@/types/take'
import { convertMsToFrames } from '@/utils/frameTime'

export const EARBUDS = {
  inputId: 'bluetooth:Earbuds',
  inputName: 'Earbuds',
  inputType: 'bluetooth',
} as const

/** A segment of the back mic in a 48 kHz take. */
export function buildSegment(fields: Partial<InputSegment> = {}): InputSegment {
  return {
    id: randomUUID(),
    recordingId: '',
    inputId: 'builtInBack',
    inputName: 'Back mic',
    inputType: 'builtInBack',
    startMs: 0,
    endMs: null,
    startFrame: convertMsToFrames(fields.startMs ?? 0, 48000),
    sourceSampleRateHz: 48000,
    sourceChannels: 1,
    gapMs: 0,
    verdict: { status: 'off' },
    ...fields,
  }
}

/** A complete one-second WAV 24/48 mono take. */
export function buildTake(fields: Partial<Take> = {}): Take {
  const {
    name = 'Take',
    container = 'wav',
    sampleRateHz = 48000,
    durationMs = 1000,
  } = fields
  return createTake({
    id: randomUUID(),
    name,
    createdAt: '2027-01-02T09:15:00.000+01:00',
    filePath: createFileName(name, container),
    status: 'complete',
    container,
    sampleRateHz,
    bitDepth: container === 'aac' ? null : 24,
    bitrateKbps: container === 'aac' ? 128 : null,
    channels: 1,
    durationMs,
    frameCount: convertMsToFrames(durationMs, sampleRateHz),
    segments: [buildSegment()],
    ...fields,
  })
}
