import { z } from 'zod';
import { idSchema, nameSchema, timezoneSchema } from './fields';
import { languageSchema } from './language';

export const MAGIC_LINK_LIFETIME_MINUTES = 15;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  language: languageSchema,
  timezone: z.string(),
  isEmailVerified: z.boolean(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const registrationSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language: languageSchema.default('en'),
  timezone: timezoneSchema.default('Europe/Berlin'),
});
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `language` and `timezone` apply only if the link registers the address. */
export const magicLinkRequestSchema = registrationSchema.omit({ password: true });
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

export const linkTokenSchema = z.object({ token: z.string().max(200) });

export const magicLinkSessionSchema = sessionSchema.extend({
  /** True if the address was unverified, so that its earlier password and sessions were revoked. */
  isPasswordRevoked: z.boolean(),
});
export type MagicLinkSession = z.infer<typeof magicLinkSessionSchema>;

export const profileSchema = z.object({ displayName: nameSchema });
export type Profile = z.infer<typeof profileSchema>;

export const accountUpdateSchema = profileSchema
  .extend({ language: languageSchema, timezone: timezoneSchema })
  .partial()
  .refine((update) => Object.keys(update).length > 0, 'must set displayName, language or timezone');
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

/** The current password is not required if there is none, or shortly after a magic-link sign-in. */
export const passwordStatusSchema = z.object({ isCurrentPasswordRequired: z.boolean() });
export type PasswordStatus = z.infer<typeof passwordStatusSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password.optional(),
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** The user's own locations, each with the number of partners who would lose it. */
export const deletionPreviewSchema = z.object({
  ownedLocations: z.array(z.object({ id: idSchema, name: z.string(), partnerCount: z.int() })),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
