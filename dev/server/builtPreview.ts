import { resolve } from 'node:path'
import { build, preview } from 'vite'
import type { SimulatedPhone } from '../phone/SimulatedPhone'
import { createPhonePlugin } from './createPhonePlugin'
import { createUpgradeHandler } from './createUpgradeHandler'
import { LISTEN_ADDRESS } from './isOwnRequest'

/** "development" keeps React's warnings, for tests. "production" is for measuring speed. */
export type BuildMode = 'development' | 'production'

function getOutputDirectory(mode: BuildMode): string {
  return resolve('build/preview', mode)
}

export async function buildPreview(mode: BuildMode): Promise<void> {
  // Vite selects React's build by NODE_ENV, not by its own mode.
  process.env.NODE_ENV = mode
  await build({
    configFile: 'vite.config.mts',
    mode,
    logLevel: 'error',
    build: {
      outDir: getOutputDirectory(mode),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
  })
}

/** Serves the output of buildPreview, connected to `phone`, on a free port. */
export async function serveBuiltPreview(
  phone: SimulatedPhone,
  mode: BuildMode
) {
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: getOutputDirectory(mode) },
    preview: { host: LISTEN_ADDRESS, port: 0, cors: false },
    plugins: [createPhonePlugin(phone.sandbox, createUpgradeHandler(phone))],
  })
  const url = String(server.resolvedUrls?.local[0])
  return { url, close: () => server.close() }
}
