import type { Clock } from '@/core/time/clock';

export type RateLimit = { requestCount: number; windowMs: number };

/** A sliding-window limiter. `tryAcquire` counts a request only if all of `limits` allow it. */
export function createRateLimiter(clock: Clock, limits: readonly RateLimit[]) {
  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));
  let requestTimes: number[] = [];

  function listRequestsWithin(windowMs: number): number[] {
    return requestTimes.filter((time) => clock.now() - time < windowMs);
  }

  function tryAcquire(): boolean {
    const isAllowed = limits.every(
      ({ requestCount, windowMs }) => listRequestsWithin(windowMs).length < requestCount,
    );
    if (isAllowed) requestTimes = [...listRequestsWithin(longestWindowMs), clock.now()];
    return isAllowed;
  }

  return { tryAcquire };
}

export type RateLimiter = ReturnType<typeof createRateLimiter>;
