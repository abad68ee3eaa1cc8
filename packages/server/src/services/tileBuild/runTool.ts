// Runs a command-line tool and reports its failure by name.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Longer output is cut from the start, since progress lines are unbounded. */
const MAX_OUTPUT_LENGTH = 65_536;

/** The tool ran and failed. */
export class ToolExitError extends Error {}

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
      if (error.code !== 'ENOENT') throw error;
      throw new Error(
        `${command} was not found on PATH; docs/data.md lists the required tools`
      );
    }
  );
  if (exitCode !== 0) {
    const lastLines = errorOutput.trim().split('\n').slice(-5).join('\n');
    throw new ToolExitError(
      `${command} exited with ${signalName ?? `code ${exitCode}`}: ${lastLines}`
    );
  }
  return output;
}
