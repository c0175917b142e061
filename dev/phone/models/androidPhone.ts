import { createPortIdentity, type Microphone } from './Microphone'
import type { PhoneModel } from './PhoneModel'

const BUILT_IN = {
  kind: 'builtIn',
  name: 'Android phone',
  sampleRateHz: 48000,
  channels: 1,
} as const

/** Android gives a device a new id at each connection. */
function identifyPort(mic: Microphone) {
  return createPortIdentity(mic, mic.connectionId)
}

/** The built-in mics claim two channels, and deliver one capsule twice. */
function getClaimedChannels(mic: Microphone): number {
  return mic.kind === 'builtIn' ? 2 : mic.channels
}

/** Combines the faults reported for Android phones, and converts silently to any format. */
export const androidPhone: PhoneModel = {
  builtInMics: [
    { ...BUILT_IN, id: 'bottom', connectionId: '1' },
    { ...BUILT_IN, id: 'back', connectionId: '2' },
  ],
  maxOpenStreams: 2,
  switchDurationMs: 50,
  followsNewAccessory: false,
  forcesWiredAccessory: true,
  sharesOneSignal: true,
  stopsOnFormatChange: false,
  stopsOnInterruption: false,
  identifiesInterruption: true,
  canOpenInBackground: true,

  describePort: (mic) => ({
    ...identifyPort(mic),
    dataSourceId: null,
    maxChannels: getClaimedChannels(mic),
    sampleRatesHz: mic.kind === 'usb' ? [mic.sampleRateHz] : [],
  }),

  describeRoute: (mic, request) => ({
    ...identifyPort(mic),
    sampleRateHz: request.sampleRateHz,
    channels: request.channels,
    hardwareSampleRateHz: mic.sampleRateHz,
    hardwareChannels: Math.min(getClaimedChannels(mic), request.channels),
    systemMode: request.unprocessed ? 'voiceRecognition' : 'mic',
    supportsUnprocessed: false,
    polarPattern: null,
    gainControl: !request.unprocessed,
    noiseSuppression: false,
    echoCancellation: false,
    otherEffects: false,
  }),

  hasAutomaticGain: (mic, request) =>
    mic.kind === 'bluetooth' || !request.unprocessed,
}
