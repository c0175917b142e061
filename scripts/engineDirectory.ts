import { resolve } from 'node:path'

/** The output directory of the desktop build. Sanitizer builds each use their own. */
export const ENGINE_DIRECTORY = resolve(
  process.env.BARETAKE_ENGINE_DIRECTORY ?? 'build/engine'
)
