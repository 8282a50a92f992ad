import type { Settings } from '@trail-camera/server/settings';

type DevAddresses = { publicUrl: string; smtpHost: string; smtpPort: number; corsOrigins?: string[] };

export const DEV_APPLE_TEAM_ID = 'ABCDE12345';

/** Settings for development, tests and benchmarks. Their secrets are public, so they protect nothing. */
export function createDevSettings({
  publicUrl,
  smtpHost,
  smtpPort,
  corsOrigins = [],
}: DevAddresses): Settings {
  return {
    publicUrl,
    signingSecret: 'development-signing-secret-0123456789',
    inboundDomain: 'in.trailcam.example',
    advertisedSmtp: { host: smtpHost, port: smtpPort },
    deviceWebhookSecret: 'development-webhook-secret-0123456789',
    appLinks: {
      iosAppIds: [`${DEV_APPLE_TEAM_ID}.example.trailcam.app`],
      androidPackageName: 'example.trailcam.app',
      androidCertificateFingerprints: [],
    },
    corsOrigins,
    trustedProxies: [],
  };
}
