import type { ReactNode } from 'react';

export function AcceptInviteScreen(): ReactNode {
  return null;
}
