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
  };
  sessions: { id: Generated<string>; userId: string; tokenHash: string; expiresAt: Date };
};
