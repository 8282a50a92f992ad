import type { ReactNode } from 'react';

export function AddCameraScreen(): ReactNode {
  return null;
}
