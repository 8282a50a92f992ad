import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { type Theme, ThemeOverride } from './theme';

type ConfirmRequest = {
  options: ConfirmOptions;
  themeOverride: Theme | null;
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmContext = createContext<(request: ConfirmRequest) => void>(() => undefined);

/** Returns a function that asks the user, in the caller's theme, and resolves to true if they agree. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showRequest = use(ConfirmContext);
  const themeOverride = use(ThemeOverride);
  return useCallback(
    (options) => new Promise((resolve) => showRequest({ options, themeOverride, resolve })),
    [showRequest, themeOverride],
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  function handleAnswer(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={setRequest}>
      {children}
      {request && (
        <ThemeOverride value={request.themeOverride}>
          <ConfirmDialog {...request.options} onAnswer={handleAnswer} />
        </ThemeOverride>
      )}
    </ConfirmContext>
  );
}
