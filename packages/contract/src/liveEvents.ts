import { z } from 'zod';
import { cameraSchema } from './cameras';
import { idSchema } from './fields';
import { locationSchema } from './locations';
import { pictureSchema } from './pictures';

/** The client's only message. The token stays out of the URL, which proxies log. */
export const liveAuthenticationSchema = z.object({ token: z.string() });

/** WebSocket close code for a missing, expired or revoked session. */
export const LIVE_CLOSE_UNAUTHENTICATED = 4401;

export const LIVE_HEARTBEAT_INTERVAL_MS = 30_000;

/** Data that the app does not keep in SQLite. The names are also its RTK Query tags. */
export const resourceSchema = z.enum([
  'account',
  'activity',
  'alertSettings',
  'cameraSettings',
  'export',
  'invites',
  'mailbox',
  'members',
  'messageLog',
  'statusHistory',
]);
export type Resource = z.infer<typeof resourceSchema>;

export const liveEventSchema = z.discriminatedUnion('type', [
  /** Events flow from here on; the client reloads what it may have missed before. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('picture.upserted'), picture: pictureSchema }),
  z.object({ type: z.literal('picture.deleted'), pictureId: idSchema }),
  z.object({ type: z.literal('camera.upserted'), camera: cameraSchema }),
  z.object({ type: z.literal('camera.deleted'), cameraId: idSchema }),
  z.object({ type: z.literal('location.upserted'), location: locationSchema }),
  /** Also sent to a user who loses the membership. The location's cameras and pictures go with it. */
  z.object({ type: z.literal('location.deleted'), locationId: idSchema }),
  z.object({ type: z.literal('resource.changed'), resource: resourceSchema }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
