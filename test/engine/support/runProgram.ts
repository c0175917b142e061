import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { buffer, text } from 'node:stream/consumers'

export type ProgramArgument = string | number
export type ProgramOutput = { stdout: Buffer; stderr: string }

/** Splits a constant option string. Paths are always passed as arguments of their own. */
export function splitOptions(options: string): string[] {
  return options.split(' ').filter((word) => word !== '')
}

/** Rejects with the exit status and stderr unless the program exits with 0. */
export async function runProgram(
  program: string,
  programArguments: ProgramArgument[],
  input?: Uint8Array
): Promise<ProgramOutput> {
  const child = spawn(program, programArguments.map(String))
  // A program that exits before reading its input reports the cause itself.
  child.stdin.on('error', () => undefined).end(input)
  const [[exitCode, signal], stdout, stderr] = await Promise.all([
    once(child, 'close'),
    buffer(child.stdout),
    text(child.stderr),
  ])
  if (exitCode !== 0) {
    throw new Error(`${program} exited with ${exitCode ?? signal}: ${stderr}`)
  }
  return { stdout, stderr }
}
