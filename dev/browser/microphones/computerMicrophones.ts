import type { ComputerMicrophone } from '../../common/computerMicrophone'
import { getErrorMessage } from '../../common/getErrorMessage'
import type { PhoneSocket } from '../PhoneSocket'
import { runCapture } from './runCapture'

function describeMicrophone(device: MediaDeviceInfo): ComputerMicrophone {
  const { channelCount } = (device as InputDeviceInfo).getCapabilities()
  return {
    deviceId: device.deviceId,
    label: device.label,
    maxChannels: (channelCount?.max ?? 1) >= 2 ? 2 : 1,
  }
}

/** Empty until the browser allows microphones, since it hides their labels until then. */
async function listMicrophones(): Promise<ComputerMicrophone[]> {
  const devices = await navigator.mediaDevices.enumerateDevices()
  return devices
    .filter(({ kind, label }) => kind === 'audioinput' && label !== '')
    .map(describeMicrophone)
}

export async function publishMicrophones(socket: PhoneSocket): Promise<void> {
  const microphones = await listMicrophones()
  socket.sendMessage({ type: 'setComputerMicrophones', microphones })
}

/** Shows the browser's prompt. Rejects when it is refused or there is no microphone. */
export async function requestMicrophones(socket: PhoneSocket): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
  await publishMicrophones(socket)
  stream.getTracks().forEach((track) => track.stop())
}

/** Keeps the phone's list of microphones current, and opens those that it requests. */
export function serveMicrophones(socket: PhoneSocket): void {
  navigator.mediaDevices.ondevicechange = () => publishMicrophones(socket)
  socket.captureRequests.addListener((request) => {
    runCapture(request).catch((error) =>
      socket.sendMessage({
        type: 'captureFailed',
        captureId: request.captureId,
        cause: getErrorMessage(error),
      })
    )
  })
}
