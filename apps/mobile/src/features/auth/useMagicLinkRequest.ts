import { getPhoneTimezone } from '../../i18n/phoneTimezone';
import { useLanguage } from '../../i18n/useLanguage';
import { useSendMagicLinkMutation } from './authApi';

type MagicLinkRequestState = {
  sendLink: (email: string) => Promise<unknown>;
  isSending: boolean;
  /** The address of the link that was sent last. */
  recipient: string | undefined;
  error: unknown;
  reset: () => void;
};

export function useMagicLinkRequest(): MagicLinkRequestState {
  const language = useLanguage();
  const [sendMagicLink, { isLoading, isSuccess, originalArgs, error, reset }] = useSendMagicLinkMutation();

  return {
    sendLink: (email) => sendMagicLink({ email, language, timezone: getPhoneTimezone() }),
    isSending: isLoading,
    recipient: isSuccess ? originalArgs?.email : undefined,
    error,
    reset,
  };
}
