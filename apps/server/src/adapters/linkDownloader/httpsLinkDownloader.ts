import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import ipaddr from 'ipaddr.js';
import type { LinkDownloader, LinkResult } from './linkDownloader';

/** The hosts that UOVision, RidgeTec and ZEISS Secacam link to. */
export const DEFAULT_LINK_HOSTS = [
  'msp-thumbnail.oss-eu-central-1.aliyuncs.com',
  'portal.ridgetec.com',
  'media.secacam.com',
];

const DEFAULT_TIMEOUT_MS = 15_000;

type LinkDownloaderOptions = {
  /** Scheme, host and port must match exactly. */
  allowedOrigins: string[];
  isAllowedAddress?: (address: string) => boolean;
  resolveHost?: (hostname: string) => Promise<LookupAddress>;
  /** For the whole download, so that a trickling server cannot hold a job slot. */
  timeoutMs?: number;
};

/** False for loopback, private, link-local and reserved addresses, also when mapped into IPv6. */
export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'unicast';
}

async function readResponse(response: IncomingMessage): Promise<LinkResult> {
  const { statusCode = 0 } = response;
  if (statusCode !== 200) {
    response.destroy();
    return { failure: statusCode >= 500 || statusCode === 429 ? 'unavailable' : 'refused' };
  }
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMAGE_BYTES) {
      return { failure: 'tooLarge' };
    }
    chunks.push(chunk);
  }
  return { bytes: Buffer.concat(chunks) };
}

/** Connects to the address that was checked, so that a second DNS answer cannot name another one. */
async function requestFromAddress(url: URL, address: string, timeoutMs: number): Promise<LinkResult> {
  const request = (url.protocol === 'https:' ? https : http).get(url, {
    hostname: address,
    // Node also takes the name that the certificate must have from this header.
    headers: { host: url.host },
    signal: AbortSignal.timeout(timeoutMs),
    agent: false,
  });
  // After the response has begun, its stream reports the same failure.
  request.on('error', () => undefined);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return readResponse(response);
}

export function createLinkDownloader({
  allowedOrigins,
  isAllowedAddress = isPublicAddress,
  resolveHost = (hostname) => lookup(hostname),
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: LinkDownloaderOptions): LinkDownloader {
  return {
    async downloadLink(link) {
      const url = URL.parse(link);
      if (!url || !allowedOrigins.includes(url.origin)) {
        return { failure: 'hostNotAllowed' };
      }
      try {
        const { address } = await resolveHost(url.hostname);
        return isAllowedAddress(address)
          ? await requestFromAddress(url, address, timeoutMs)
          : { failure: 'refused' };
      } catch {
        return { failure: 'unavailable' };
      }
    },
  };
}

export function createHttpsLinkDownloader(allowedHosts: string[]): LinkDownloader {
  return createLinkDownloader({
    allowedOrigins: allowedHosts.map((host) => new URL(`https://${host}`).origin),
  });
}
