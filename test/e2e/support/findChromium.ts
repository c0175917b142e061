import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter)
  const commandPaths = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name))
  )
  const executablePath =
    process.env.BARETAKE_CHROMIUM ||
    [...commandPaths, ...MACOS_PATHS].find((path) => existsSync(path))
  if (!executablePath) {
    throw new Error(
      'Chromium is missing: add it to PATH or set BARETAKE_CHROMIUM'
    )
  }
  return executablePath
}
