import { useState } from 'react';
import type { ApiError } from '../../api/apiError';
import { type ApiRequest, type ApiResult, sendRequest } from '../../api/sendRequest';
import { useAppSelector, useStoreDependencies } from '../../store/hooks';

type SessionEndingRequest<Data> = {
  send: (request: ApiRequest) => Promise<ApiResult<Data>>;
  isSending: boolean;
  error: ApiError | undefined;
};

/**
 * For a request that can make the server revoke the current session. The live connection may report that
 * before the response arrives, and RTK Query would then discard the response.
 */
export function useSessionEndingRequest<Data>(): SessionEndingRequest<Data> {
  const { serverUrl } = useStoreDependencies();
  const token = useAppSelector((state) => state.session.current?.token);
  const [state, setState] = useState<{ isSending: boolean; error?: ApiError }>({ isSending: false });

  async function send(request: ApiRequest): Promise<ApiResult<Data>> {
    setState({ isSending: true });
    const result = await sendRequest(request, { serverUrl, token });
    setState({ isSending: false, error: result.error });
    return result as ApiResult<Data>;
  }

  return { send, isSending: state.isSending, error: state.error };
}
