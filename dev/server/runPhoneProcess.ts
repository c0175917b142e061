// The simulated phone's own process, where Vite's transforms cannot delay its audio.
import { rmSync } from 'node:fs'
import type { IncomingMessage } from 'node:http'
import type { Socket } from 'node:net'
import { SimulatedPhone } from '../phone/SimulatedPhone'
import { Sandbox, type SandboxOptions } from '../phone/system/Sandbox'
import { createUpgradeHandler } from './createUpgradeHandler'

const options: SandboxOptions = JSON.parse(String(process.argv[2]))
const phone = new SimulatedPhone(new Sandbox(options))
const handleUpgrade = createUpgradeHandler(phone)

process.on('message', (request, socket) => {
  // The socket is absent when the browser closed it during the transfer.
  if (socket) handleUpgrade(request as IncomingMessage, socket as Socket)
})

for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(event, () => process.exit())
}
process.on('exit', () =>
  rmSync(options.temporaryDirectory, { recursive: true, force: true })
)
