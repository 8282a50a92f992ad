import type { ReactNode } from 'react';

export function PushRegistration(): ReactNode {
  return null;
}
