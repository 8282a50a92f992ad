import type { ReactNode } from 'react';

export function MagicLinkScreen(): ReactNode {
  return null;
}
