import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { hashToken } from '../security/tokens';

/** At most `maxCount` attempts per key in a window that starts with the first. `name` must be unique. */
export type RateLimit = { name: string; maxCount: number; windowSeconds: number };

/** The limits of one HTTP action. */
export type RequestRateLimit = {
  name: string;
  maxCountPerClientAddress: number;
  maxCountPerAccount: number;
  windowSeconds: number;
};

type RateLimitDependencies = Dependencies<'pool'>;

function createLimiter({ pool }: RateLimitDependencies, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt, and resolves to false if it exceeds the limit. Keys are stored only as hashes. */
export async function countAttempt(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<boolean> {
  try {
    await createLimiter(dependencies, limit).consume(hashToken(key));
    return true;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      return false;
    }
    throw rejection;
  }
}

/** Resolves to true if the next attempt would exceed the limit. Counts nothing. */
export async function isRateLimited(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<boolean> {
  const counter = await createLimiter(dependencies, limit).get(hashToken(key));
  return counter?.remainingPoints === 0;
}

export async function resetAttempts(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(dependencies, limit).delete(hashToken(key));
}

/** Counts one attempt, and throws `rate_limited` if it exceeds the limit. */
export async function enforceRateLimit(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  if (!(await countAttempt(dependencies, limit, key))) {
    throw new ApiError(
      'rate_limited',
      `${limit.name} allows ${limit.maxCount} attempts in ${limit.windowSeconds} seconds`,
    );
  }
}

/** One IPv6 subscriber owns a whole /64 network, so its addresses share a key. */
export function getClientAddressKey(clientAddress: string): string {
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function getAccountLimit({ name, maxCountPerAccount, windowSeconds }: RequestRateLimit): RateLimit {
  return { name: `${name} per account`, maxCount: maxCountPerAccount, windowSeconds };
}

/**
 * Counts one attempt for the request's client address and one for its account. A public route has no
 * `userId`; it passes the e-mail address as `accountKey`, or is limited by client address only.
 */
export async function enforceRequestRateLimit(
  dependencies: RateLimitDependencies,
  limit: RequestRateLimit,
  request: { ip: string; userId: string },
  accountKey = request.userId,
): Promise<void> {
  const { name, maxCountPerClientAddress, windowSeconds } = limit;
  await enforceRateLimit(
    dependencies,
    { name: `${name} per client address`, maxCount: maxCountPerClientAddress, windowSeconds },
    getClientAddressKey(request.ip),
  );
  if (accountKey) {
    await enforceRateLimit(dependencies, getAccountLimit(limit), accountKey);
  }
}

export function resetAccountAttempts(
  dependencies: RateLimitDependencies,
  limit: RequestRateLimit,
  accountKey: string,
): Promise<void> {
  return resetAttempts(dependencies, getAccountLimit(limit), accountKey);
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}
