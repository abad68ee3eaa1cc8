// Runs a command-line tool and reports its failure by name.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Longer output is cut from the start, since progress lines are unbounded. */
const MAX_OUTPUT_LENGTH = 65_536;

export class MissingToolError extends Error {
  constructor(command: string) {
    super(
      `${command} was not found on PATH; install it as docs/data.md states`
    );
    this.name = 'MissingToolError';
  }
}

/** Resolves with the standard output. `onOutput` receives it in chunks. */
export async function runTool(
  command: string,
  commandArguments: string[],
  onOutput?: (chunk: string) => void
): Promise<string> {
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  let errorOutput = '';
  child.stdout.setEncoding('utf8').on('data', (chunk: string) => {
    output = (output + chunk).slice(-MAX_OUTPUT_LENGTH);
    onOutput?.(chunk);
  });
  child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
    errorOutput = (errorOutput + chunk).slice(-MAX_OUTPUT_LENGTH);
  });

  const [exitCode, signalName] = await once(child, 'close').catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new MissingToolError(command) : error;
    }
  );
  if (exitCode !== 0) {
    const lastLines = errorOutput.trim().split('\n').slice(-5).join('\n');
    throw new Error(
      `${command} exited with ${signalName ?? `code ${exitCode}`}: ${lastLines}`
    );
  }
  return output;
}
