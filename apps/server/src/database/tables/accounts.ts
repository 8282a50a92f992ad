import type { Language } from '@trail-camera/contract/language';
import type { Generated } from 'kysely';

export type AccountsTables = {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string;
    passwordHash: string | null;
    language: Language;
    timezone: string;
    emailVerifiedAt: Date | null;
    createdAt: Date;
    /** Set between "Delete my data" and the purge. `email` then holds the id. */
    deletedAt: Date | null;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    expiresAt: Date;
    /** Until then, a session from a magic link may set a password without the current one. */
    passwordResetUntil: Date | null;
  };
  magicLinks: { tokenHash: string; email: string; language: Language; timezone: string; expiresAt: Date };
  emailVerifications: { tokenHash: string; userId: string; expiresAt: Date };
  /** `expire` is in epoch milliseconds. */
  rateLimits: { key: string; points: number; expire: string | null };
};
