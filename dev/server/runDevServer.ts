// The entry point of `npm run dev`.
import { fork } from 'node:child_process'
import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { createServer } from 'vite'
import { getErrorMessage } from '../common/getErrorMessage'
import { Sandbox, type SandboxOptions } from '../phone/system/Sandbox'
import { createPhonePlugin, type UpgradeHandler } from './createPhonePlugin'
import { LISTEN_ADDRESS } from './isOwnRequest'

const MAX_PORT = 65535

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT) return Number(text)
  throw new Error(`PORT must be from 0 to ${MAX_PORT}, received "${text}"`)
}

/** Returns the handler that transfers a WebSocket connection to the new process. */
function forkPhoneProcess(options: SandboxOptions): UpgradeHandler {
  const child = fork('dev/server/runPhoneProcess.ts', [JSON.stringify(options)])
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1))
  return ({ method, url, headers }, socket) => {
    child.send({ method, url, headers }, socket)
  }
}

async function startDevServer() {
  const port = parsePort(process.env.PORT || '5173')
  const options = {
    documentsDirectory: resolve(
      process.env.BARETAKE_DOCUMENTS || '.dev-documents'
    ),
    temporaryDirectory: mkdtempSync(join(tmpdir(), 'baretake-preview-')),
  }
  const sandbox = new Sandbox(options)
  const server = await createServer({
    configFile: 'vite.config.mts',
    server: { host: LISTEN_ADDRESS, port, strictPort: true },
    plugins: [createPhonePlugin(sandbox, forkPhoneProcess(options))],
  })
  await server.listen()
  console.log(`\nBaretake preview: ${server.resolvedUrls?.local[0]}`)
  console.log(`Recordings: ${sandbox.directories.recordings}`)
}

startDevServer().catch((error) => {
  console.error(getErrorMessage(error))
  process.exit(1)
})
