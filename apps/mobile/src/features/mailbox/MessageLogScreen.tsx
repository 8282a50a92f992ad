import type { ReactNode } from 'react';

export function MessageLogScreen(): ReactNode {
  return null;
}
