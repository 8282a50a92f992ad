import type { ReactNode } from 'react';

export function PictureScreen(): ReactNode {
  return null;
}
