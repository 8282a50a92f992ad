import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { locationParamsSchema, partnerRoleSchema } from './locations';

export const INVITE_VALIDITY_DAYS = 7;

export const inviteSchema = z.object({
  id: idSchema,
  role: partnerRoleSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

/** Only the response to the creation holds `url`: the server keeps just a hash of its token. */
export const createdInviteSchema = inviteSchema.extend({ url: z.string() });
export type CreatedInvite = z.infer<typeof createdInviteSchema>;

export const inviteParamsSchema = locationParamsSchema.extend({ inviteId: idSchema });

/** The token travels in the body, because proxies log URLs. */
export const inviteTokenInputSchema = z.object({ token: z.string() });

/** What an invite offers. It omits the coordinates, since anyone who holds the link can read it. */
export const invitePreviewSchema = z.object({
  locationId: idSchema,
  locationName: z.string(),
  inviterName: z.string(),
  role: partnerRoleSchema,
  expiresAt: timestampSchema,
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
