import { z } from 'zod';

import { MINUTE_MS } from '../utils/duration';
import { idSchema, timestampSchema } from './fieldSchemas';

export const URGE_DURATION_MS = 10 * MINUTE_MS;

export const urgeSessionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endsAt: timestampSchema,
  status: z.enum(['running', 'paused', 'done', 'cancelled']),
  remainingMs: z.number().int().nonnegative(),
});
export type UrgeSession = z.infer<typeof urgeSessionSchema>;

export function createUrgeSession(id: string, now: number): UrgeSession {
  return {
    id,
    startedAt: now,
    endsAt: now + URGE_DURATION_MS,
    status: 'running',
    remainingMs: URGE_DURATION_MS,
  };
}

function getRemainingMs(session: UrgeSession, now: number): number {
  return session.status === 'running' ? Math.max(0, session.endsAt - now) : session.remainingMs;
}

/** Completes a session that is due, and shortens one that a clock set back has prolonged. */
export function syncSessionToClock(session: UrgeSession, now: number): UrgeSession {
  if (session.status !== 'running') return session;
  if (session.endsAt <= now) return { ...session, status: 'done', remainingMs: 0 };
  const latestEndsAt = now + session.remainingMs;
  return session.endsAt > latestEndsAt ? { ...session, endsAt: latestEndsAt } : session;
}

export function pauseSession(session: UrgeSession, now: number): UrgeSession {
  const remainingMs = getRemainingMs(session, now);
  return { ...session, status: remainingMs > 0 ? 'paused' : 'done', remainingMs };
}

export function resumeSession(session: UrgeSession, now: number): UrgeSession {
  return { ...session, status: 'running', endsAt: now + getRemainingMs(session, now) };
}

export function cancelSession(session: UrgeSession): UrgeSession {
  return { ...session, status: 'cancelled', remainingMs: URGE_DURATION_MS };
}
