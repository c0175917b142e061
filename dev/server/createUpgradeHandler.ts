import { WebSocketServer } from 'ws'
import { CAPTURE_SOCKET_PATH, REPLACED_CLOSE_CODE } from '../common/protocol'
import type { SimulatedPhone } from '../phone/SimulatedPhone'
import { BrowserCaptures } from './BrowserCaptures'
import type { UpgradeHandler } from './createPhonePlugin'
import { PageSession } from './PageSession'
import { parseRequestUrl } from './parseRequestUrl'

/** Above the size of the longest clip that the panel sends. */
const MAX_MESSAGE_BYTES = 256 * 1024 * 1024

/** Serves `phone` over WebSockets. A phone runs the app once, so a new page replaces the last. */
export function createUpgradeHandler(phone: SimulatedPhone): UpgradeHandler {
  const server = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
  })
  const captures = new BrowserCaptures()
  let session: PageSession | undefined

  return (request, tcpSocket) => {
    const { pathname, searchParams } = parseRequestUrl(request)
    server.handleUpgrade(request, tcpSocket, Buffer.alloc(0), (socket) => {
      if (pathname === CAPTURE_SOCKET_PATH) {
        captures.acceptSocket(Number(searchParams.get('captureId')), socket)
      } else {
        session?.socket.close(REPLACED_CLOSE_CODE)
        session = new PageSession(socket, phone, captures)
      }
    })
  }
}
