import type { ReactNode } from 'react';

export function CameraEditScreen(): ReactNode {
  return null;
}
