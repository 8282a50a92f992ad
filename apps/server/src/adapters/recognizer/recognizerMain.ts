// Entry point of a recognizer process. It ends when its parent closes the IPC channel or dies.
import sharp from 'sharp';
import type { ProcessRequest, ProcessResponse } from './processMessages';
import { loadRecognitionPipeline, type RecognitionPipeline } from './recognitionPipeline';

let pipeline: RecognitionPipeline | undefined;

async function handleRequest(request: ProcessRequest): Promise<ProcessResponse> {
  if (request.type === 'load') {
    pipeline = await loadRecognitionPipeline(request.manifest, request.threadCount);
    return { subjects: [] };
  }
  if (!pipeline) {
    throw new Error('received a "recognize" request before the "load" request');
  }
  return { subjects: await pipeline(request.bytes) };
}

// No image is decoded twice at the same size, so the cache would only hold memory.
sharp.cache(false);
// More threads cost more CPU time than they save on images of this size.
sharp.concurrency(1);

// A terminal or service manager signals the whole process group, and the parent still finishes its analyses.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});

process.on('message', (request: ProcessRequest) => {
  void handleRequest(request)
    .catch((error: Error) => ({ errorMessage: error.message }))
    .then((response) => process.connected && process.send?.(response));
});
