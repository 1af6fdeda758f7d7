import { readFile } from 'node:fs/promises';
import { getUnixTime } from 'date-fns/getUnixTime';
import Papa from 'papaparse';
import { runProgram } from '@/cli/runProgram';
import { parseRefusal } from '@/domain/errors';
import { executeCallable } from '@/functions/src/callables/executeCallable';
import { runWithCsvFile } from '@/tests/fixtures/cli';

function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/**
 * Returns a CLI client that executes the callables of `server` in this process, with the current
 * claims of `staff`. Over HTTP, the emulator would start a process for each callable.
 */
export function createInProcessClient(server, staff) {
  return {
    async call(name, input) {
      const { uid, customClaims } = await server.auth.getUser(staff.userId);
      const token = { uid, auth_time: getUnixTime(server.clock.getCurrentTime()), ...customClaims };
      const origin = { token, ipAddress: '192.0.2.1' };
      try {
        return copyAsJson(await executeCallable(server, name, origin, copyAsJson(input)));
      } catch (error) {
        throw parseRefusal(error);
      }
    },
  };
}

/** Runs a command in this process, with no terminal. Returns `exitCode`, `stdout` and `stderr`. */
export async function runAdminCommand(client, cliArguments) {
  const logSpy = jest.spyOn(console, 'log').mockImplementation();
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  const { isTTY } = process.stdin;
  process.stdin.isTTY = false;
  try {
    return {
      exitCode: await runProgram(client, cliArguments),
      stdout: logSpy.mock.calls.join('\n'),
      stderr: errorSpy.mock.calls.join('\n'),
    };
  } finally {
    process.stdin.isTTY = isTTY;
    logSpy.mockRestore();
    errorSpy.mockRestore();
  }
}

/** Runs a command on a file that contains `lines`. */
export function runImportCommand(client, cliArguments, lines) {
  return runWithCsvFile(lines, (filePath) => runAdminCommand(client, [...cliArguments, filePath]));
}

/** Runs `export-report` and returns the text of its file. */
export function exportReportText(client, ...options) {
  return runWithCsvFile([], async (filePath) => {
    await runAdminCommand(client, ['export-report', '--output', filePath, ...options]);
    return readFile(filePath, 'utf8');
  });
}

/** Runs `export-report` and returns the rows of its file, as objects by header. */
export async function exportReportRows(client, ...options) {
  const text = await exportReportText(client, ...options);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
