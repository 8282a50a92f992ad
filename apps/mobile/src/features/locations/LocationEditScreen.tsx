import type { ReactNode } from 'react';

export function LocationEditScreen(): ReactNode {
  return null;
}
