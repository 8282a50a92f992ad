import { z } from 'zod';
import { idSchema, timezoneSchema } from './fields';
import { languageSchema } from './language';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(8).max(200);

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

export const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1).max(200) });
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
