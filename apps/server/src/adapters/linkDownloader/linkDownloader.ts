export type LinkDownloader = {
  downloadLink(url: string): Promise<Buffer>;
};
