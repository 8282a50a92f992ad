import type { Generated } from 'kysely';

export type ExportsTables = {
  exports: {
    id: Generated<string>;
    userId: string;
    state: 'preparing' | 'ready' | 'failed';
    requestedAt: Date;
    expiresAt: Date;
    pictureCount: Generated<number>;
    sizeBytes: Generated<number>;
  };
};
