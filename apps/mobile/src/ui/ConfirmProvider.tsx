import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { type Theme, ThemeOverride, useTheme } from './theme';

interface ConfirmRequest {
  options: ConfirmOptions;
  theme: Theme;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<(request: ConfirmRequest) => void>(() => undefined);

/** Returns a function that asks the user, in the caller's theme, and resolves to true if they agree. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showRequest = use(ConfirmContext);
  const theme = useTheme();
  return useCallback(
    (options) => new Promise((resolve) => showRequest({ options, theme, resolve })),
    [showRequest, theme],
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
        <ThemeOverride value={request.theme}>
          <ConfirmDialog {...request.options} onAnswer={handleAnswer} />
        </ThemeOverride>
      )}
    </ConfirmContext>
  );
}
