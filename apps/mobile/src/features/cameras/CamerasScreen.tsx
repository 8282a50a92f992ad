import type { ReactNode } from 'react';

export function CamerasScreen(): ReactNode {
  return null;
}
