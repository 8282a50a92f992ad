import { type ChildProcess, fork } from 'node:child_process';
import path from 'node:path';
import type { LoadRequest, ProcessRequest, ProcessResponse } from './processMessages';
import type { RecognizedSubject } from './speciesRecognizer';

/** Handles one request at a time. After a timeout or a crash, the next request starts a new process. */
export type RecognizerProcess = {
  start(): Promise<unknown>;
  recognize(bytes: Buffer): Promise<RecognizedSubject[]>;
  stop(): void;
};

export type ProcessOptions = { timeoutMs: number; execArgv: string[] };

// The build emits this entry point beside the bundle, so the same name resolves in both.
const ENTRY_PATH = path.join(__dirname, `recognizerMain${path.extname(__filename)}`);

// glibc would keep freed image memory in one arena for each thread, about 70 MB in all.
const CHILD_ENVIRONMENT = { MALLOC_ARENA_MAX: '1', ...process.env };

const LOAD_TIMEOUT_MS = 120_000;

function sendRequest(
  child: ChildProcess,
  request: ProcessRequest,
  timeoutMs: number,
): Promise<ProcessResponse> {
  return new Promise((resolve, reject) => {
    const removeListeners = (): void => {
      clearTimeout(timer);
      child.off('message', handleMessage).off('exit', handleExit).off('error', fail);
    };
    const fail = (error: Error): void => {
      removeListeners();
      // An inference cannot be cancelled in any other way.
      child.kill('SIGKILL');
      reject(error);
    };
    const handleMessage = (response: ProcessResponse): void => {
      removeListeners();
      resolve(response);
    };
    const handleExit = (code: number | null, signal: string | null): void =>
      fail(new Error(`recognizer process exited with ${signal ?? `code ${code}`}`));
    const timer = setTimeout(
      () => fail(new Error(`recognizer request "${request.type}" timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    child.on('message', handleMessage).on('exit', handleExit).on('error', fail).send(request);
  });
}

export function createRecognizerProcess(
  loadRequest: LoadRequest,
  { timeoutMs, execArgv }: ProcessOptions,
): RecognizerProcess {
  let child: ChildProcess | undefined;

  async function startChild(): Promise<ChildProcess> {
    child = fork(ENTRY_PATH, { serialization: 'advanced', execArgv, env: CHILD_ENVIRONMENT });
    const response = await sendRequest(child, loadRequest, LOAD_TIMEOUT_MS);
    if ('errorMessage' in response) {
      child.kill('SIGKILL');
      throw new Error(`models failed to load: ${response.errorMessage}`);
    }
    return child;
  }

  return {
    start: startChild,
    async recognize(bytes) {
      const runningChild = child?.connected && !child.killed ? child : await startChild();
      const response = await sendRequest(runningChild, { type: 'recognize', bytes }, timeoutMs);
      if ('errorMessage' in response) {
        throw new Error(`recognition failed: ${response.errorMessage}`);
      }
      return response.subjects;
    },
    stop: () => child?.kill('SIGKILL'),
  };
}
