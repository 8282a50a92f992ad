import { sessionSchema, type Session } from '@trail-camera/contract/accounts';
import type { SecureStorage } from '../platform/secureStorage';

const SESSION_KEY = 'session';

/** An unreadable entry counts as signed out, for example after the phone's key store was reset. */
export async function loadSession(secureStorage: SecureStorage): Promise<Session | null> {
  try {
    const json = await secureStorage.getItem(SESSION_KEY);
    return json === null ? null : sessionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function storeSession(secureStorage: SecureStorage, session: Session | null): Promise<void> {
  return session
    ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStorage.deleteItem(SESSION_KEY);
}
