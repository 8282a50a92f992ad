import { APP_LINK_PATHS } from '@trail-camera/contract/links';

const INVITE_LINK_PATTERN = new RegExp(`/${APP_LINK_PATHS.AcceptInvite.replace(':token', '([\\w-]+)')}`);

/** Finds the token in an invite link, also where the whole message around the link was pasted. */
export function parseInviteToken(text: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(text)?.[1];
}
