import type { ReactNode } from 'react';

export function ScanInviteScreen(): ReactNode {
  return null;
}
