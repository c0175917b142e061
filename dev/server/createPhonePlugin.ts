import { createReadStream, statSync } from 'node:fs'
import type { IncomingMessage, ServerResponse } from 'node:http'
import type { Socket } from 'node:net'
import { pipeline } from 'node:stream/promises'
import type { Plugin, PreviewServer, ViteDevServer } from 'vite'
import { getErrorMessage } from '../common/getErrorMessage'
import {
  CAPTURE_SOCKET_PATH,
  DOWNLOAD_PATH,
  PAGE_SOCKET_PATH,
} from '../common/protocol'
import type { Sandbox } from '../phone/system/Sandbox'
import { isOwnRequest } from './isOwnRequest'
import { parseRequestUrl } from './parseRequestUrl'

export type UpgradeHandler = (request: IncomingMessage, socket: Socket) => void

function sendFile(sandbox: Sandbox, url: URL, response: ServerResponse) {
  try {
    const path = sandbox.checkPath(url.searchParams.get('path'))
    response.writeHead(200, {
      'Content-Type': 'application/octet-stream',
      'Content-Length': statSync(path).size,
      'Cache-Control': 'no-store',
    })
    pipeline(createReadStream(path), response).catch(() => response.destroy())
  } catch (error) {
    response.writeHead(404, { 'Content-Type': 'text/plain' })
    response.end(getErrorMessage(error))
  }
}

/** Adds the simulated phone's endpoints to a Vite server, and refuses other origins and hosts. */
export function createPhonePlugin(
  sandbox: Sandbox,
  handleUpgrade: UpgradeHandler
): Plugin {
  function addEndpoints(server: ViteDevServer | PreviewServer) {
    server.middlewares.use((request, response, next) => {
      const url = parseRequestUrl(request)
      if (!isOwnRequest(request)) response.writeHead(403).end()
      else if (url.pathname === DOWNLOAD_PATH) sendFile(sandbox, url, response)
      else next()
    })
    server.httpServer?.on('upgrade', (request, socket: Socket) => {
      const { pathname } = parseRequestUrl(request)
      if (![PAGE_SOCKET_PATH, CAPTURE_SOCKET_PATH].includes(pathname)) return
      if (isOwnRequest(request)) handleUpgrade(request, socket)
      else socket.destroy()
    })
  }

  return {
    name: 'simulated-phone',
    configureServer: addEndpoints,
    configurePreviewServer: addEndpoints,
  }
}
