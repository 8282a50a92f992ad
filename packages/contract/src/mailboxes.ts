import { z } from 'zod';

/** Where a camera of another brand sends its pictures, and the login for cameras that need a mail server. */
export const mailboxSchema = z.object({
  address: z.string(),
  smtp: z.object({ host: z.string(), port: z.int(), username: z.string(), password: z.string() }),
});
export type Mailbox = z.infer<typeof mailboxSchema>;

/** A new address also renews the login, because the user name is the address's local part. */
export const mailboxRegenerationSchema = z.object({ scope: z.enum(['password', 'address']) });
export type MailboxRegeneration = z.infer<typeof mailboxRegenerationSchema>;
