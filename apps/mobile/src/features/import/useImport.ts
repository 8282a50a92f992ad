import { type ImportResult, MAX_FILE_NAME_LENGTH } from '@trail-camera/contract/imports';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile, PictureOrigin } from '../../platform/filePicker';
import { useServices } from '../../platform/services';
import { useAppDispatch } from '../../store/hooks';
import { showErrorToast } from '../../ui';
import { importApi } from './importApi';
import { type FileOutcome, runImport } from './runImport';

export type ImportState = {
  /** `stopped` follows a cancellation, or the failure in `error`. */
  phase: 'idle' | 'picking' | 'running' | 'stopped' | 'finished';
  files: PickedFile[];
  outcomeByFile: ReadonlyMap<PickedFile, FileOutcome>;
  error?: unknown;
};

type ImportControls = {
  state: ImportState;
  start: (origin: PictureOrigin) => Promise<void>;
  resume: () => Promise<void>;
  cancel: () => void;
  reset: () => void;
};

const IDLE_STATE: ImportState = { phase: 'idle', files: [], outcomeByFile: new Map() };

export function useImport(cameraId: string): ImportControls {
  const { filePicker } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);
  const { files, outcomeByFile } = state;

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => () => files.forEach((file) => file.release()), [files]);

  function upload(file: PickedFile, bytes: ArrayBuffer, signal: AbortSignal): Promise<ImportResult> {
    // The import can be cancelled while `bytes` are being read.
    if (signal.aborted) {
      return Promise.reject(new Error(`upload of "${file.name}" was cancelled`));
    }
    const fileName = file.name.slice(-MAX_FILE_NAME_LENGTH);
    const request = dispatch(
      importApi.endpoints.importPicture.initiate({ cameraId, fileName, bytes }, { track: false }),
    );
    signal.addEventListener('abort', request.abort);
    return request.unwrap().finally(() => signal.removeEventListener('abort', request.abort));
  }

  function recordOutcome(file: PickedFile, outcome: FileOutcome): void {
    setState((current) => ({ ...current, outcomeByFile: new Map(current.outcomeByFile).set(file, outcome) }));
  }

  function createSignal(): AbortSignal {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function run(remainingFiles: PickedFile[], signal: AbortSignal): Promise<void> {
    setState((current) => ({ ...current, phase: 'running', error: undefined }));
    const error = await runImport({
      files: remainingFiles,
      upload: (file, bytes) => upload(file, bytes, signal),
      onOutcome: recordOutcome,
      signal,
    }).catch((failure: unknown) => failure);
    setState((current) => ({
      ...current,
      error,
      phase: current.outcomeByFile.size < current.files.length ? 'stopped' : 'finished',
    }));
  }

  async function start(origin: PictureOrigin): Promise<void> {
    const signal = createSignal();
    setState({ ...IDLE_STATE, phase: 'picking' });
    const pickedFiles = await filePicker.pickPictures(origin).catch((error: unknown) => {
      showErrorToast(error);
      return [];
    });
    // Copying hundreds of files takes long enough for the user to leave the screen.
    if (signal.aborted) {
      pickedFiles.forEach((file) => file.release());
      return;
    }
    setState({ ...IDLE_STATE, files: pickedFiles });
    if (pickedFiles.length > 0) {
      await run(pickedFiles, signal);
    }
  }

  return {
    state,
    start,
    resume: () =>
      run(
        files.filter((file) => !outcomeByFile.has(file)),
        createSignal(),
      ),
    cancel: () => controllerRef.current?.abort(),
    reset: () => setState(IDLE_STATE),
  };
}
