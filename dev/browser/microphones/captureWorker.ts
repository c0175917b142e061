// Forwards samples from the worklet to the phone, so that a stalled page loses none.
import type { CaptureSettings } from '../../common/computerMicrophone'

export type CaptureJob = {
  socketUrl: string
  settings: CaptureSettings
  samplePort: MessagePort
}

self.onmessage = ({ data: job }: MessageEvent<CaptureJob>) => {
  const socket = new WebSocket(job.socketUrl)
  socket.onopen = () => socket.send(JSON.stringify(job.settings))
  socket.onclose = () => self.postMessage('closed')
  job.samplePort.onmessage = ({ data: samples }) => {
    if (socket.readyState === WebSocket.OPEN) socket.send(samples)
  }
}
