import type { TestServer } from './testServer';

/** Fails the video's first write for the next mail, which must hold one picture and one video. */
export function failVideoWrite(server: TestServer) {
  const { writeFile } = server.fileStore;
  // The writes are: raw message, picture, video.
  jest
    .spyOn(server.fileStore, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));
}
