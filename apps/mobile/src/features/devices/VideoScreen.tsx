import type { ReactNode } from 'react';

export function VideoScreen(): ReactNode {
  return null;
}
