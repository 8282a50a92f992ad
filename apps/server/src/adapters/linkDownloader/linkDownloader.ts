/** `unavailable` can pass, so it is worth a retry. `refused` covers redirects, 4xx and private addresses. */
export type LinkFailure = 'hostNotAllowed' | 'tooLarge' | 'refused' | 'unavailable';

export type LinkResult = { bytes: Buffer } | { failure: LinkFailure };

/** Fetches a picture that a camera's message only links to. Anyone can write such a message. */
export type LinkDownloader = {
  downloadLink(url: string): Promise<LinkResult>;
};
