import { Agent, setGlobalDispatcher } from 'undici';
import { STAFF_CALL_TIMEOUT_SECONDS } from '@/domain/contract';
import { createStaffClient, type Connect } from './client';
import { runProgram } from './runProgram';

/** Runs the command in `process.argv`, and sets the exit code. */
export async function startProgram(connect: Connect): Promise<void> {
  // Node's fetch times out after five minutes by default, and a reconciliation can take longer.
  setGlobalDispatcher(new Agent({ headersTimeout: STAFF_CALL_TIMEOUT_SECONDS * 1000 }));
  process.exitCode = await runProgram(createStaffClient(connect), process.argv.slice(2));
}
