import type { ReactNode } from 'react';

export function LocationScreen(): ReactNode {
  return null;
}
