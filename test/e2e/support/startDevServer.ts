import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

const READY_LINE_PATTERN = /^Baretake preview: (\S+)$/

/** Runs `npm run dev` on `port`, or on a free one. */
export async function startDevServer(documentsDirectory: string, port = '0') {
  const child = spawn('npm', ['run', 'dev'], {
    env: { ...process.env, PORT: port, BARETAKE_DOCUMENTS: documentsDirectory },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  })
  const closed = once(child, 'close')

  /** Interrupts the process group, as Ctrl+C does. */
  async function stopServer() {
    if (!child.stdout.closed) process.kill(-child.pid, 'SIGINT')
    await closed
  }

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = READY_LINE_PATTERN.exec(line)
      if (match) resolve(match[1])
    })
    child.on('exit', (exitCode) =>
      reject(new Error(`npm run dev exited with code ${exitCode}`))
    )
  })
  return { url, stopServer }
}
