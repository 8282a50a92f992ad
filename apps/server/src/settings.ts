/** What features need to know about the deployment. Adapters receive their own options. */
export type Settings = {
  /** Origin under which phones and mail clients reach the API, without a trailing slash. */
  publicUrl: string;
  /** Key for signed URLs, return paths and unsubscribe links. */
  signingSecret: string;
  /** Domain of the cameras' addresses and of bounces. */
  inboundDomain: string;
  /** The mail server as hunters enter it on a camera. */
  advertisedSmtp: { host: string; port: number };
  /** Bearer token that the device backend sends to the webhook. */
  deviceWebhookSecret: string;
  /** Identities for the well-known files that let links open the app. */
  appLinks: { iosAppIds: string[]; androidPackageName: string; androidCertificateFingerprints: string[] };
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigins: string[];
  /** Addresses or CIDR ranges of reverse proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
};
