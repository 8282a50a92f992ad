import type { ReactNode } from 'react';

export function VerifyEmailScreen(): ReactNode {
  return null;
}
