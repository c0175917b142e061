import type { WebSocket } from 'ws'
import { getErrorMessage } from '../common/getErrorMessage'

const INVALID_MESSAGE_CLOSE_CODE = 1008

type SocketHandlers = {
  onJson(message: unknown): void | Promise<void>
  onBinary(bytes: Buffer): void
}

/** A message that fails is logged and closes its socket, and the server keeps running. */
export function listenToSocket(socket: WebSocket, handlers: SocketHandlers) {
  function handleError(error: unknown) {
    console.error(`WebSocket message failed: ${getErrorMessage(error)}`)
    socket.close(INVALID_MESSAGE_CLOSE_CODE)
  }

  socket.on('error', handleError)
  socket.on('message', async (data: Buffer, isBinary) => {
    try {
      if (isBinary) handlers.onBinary(data)
      else await handlers.onJson(JSON.parse(String(data)))
    } catch (error) {
      handleError(error)
    }
  })
}
