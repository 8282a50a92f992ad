import { createContext, use } from 'react';

export const PendingLinkContext = createContext<(path: string) => void>(() => undefined);

/** Returns a function that sets the path to open after the next sign-in, such as `invite/<token>`. */
export function useSetPendingLink(): (path: string) => void {
  return use(PendingLinkContext);
}
