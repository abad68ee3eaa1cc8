import { describe, expect, it } from 'vitest';
import { runTool } from './runTool';

describe('runTool', () => {
  it('passes arguments without a shell', async () => {
    const output = await runTool(process.execPath, [
      '-p',
      'process.argv[1]',
      '$HOME; a b',
    ]);
    expect(output).toBe('$HOME; a b\n');
  });

  it('names a tool that is not installed', async () => {
    await expect(runTool('absent-tool', [])).rejects.toThrow(
      'absent-tool was not found on PATH'
    );
  });

  it('reports the exit code and error output of a failed tool', async () => {
    const script = 'console.error("bad block"); process.exitCode = 3';
    await expect(runTool(process.execPath, ['-e', script])).rejects.toThrow(
      'exited with code 3: bad block'
    );
  });
});
