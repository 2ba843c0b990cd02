import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { CoachAdvice, CoachMessage, CoachMessageSummary } from '@/domain/coach/types';
import type { DayKey } from '@/utils/dayKey';
import type { Queries } from '../database';
import { coachMessages } from '../schema/coachMessages';

async function findMessageWhere(queries: Queries, ...conditions: SQL[]): Promise<CoachMessage | null> {
  const messages = await queries
    .select()
    .from(coachMessages)
    .where(and(...conditions))
    .limit(1);
  return messages.at(0) ?? null;
}

export function findMessage(queries: Queries, id: string): Promise<CoachMessage | null> {
  return findMessageWhere(queries, eq(coachMessages.id, id));
}

export function findActiveMessage(queries: Queries, dayKey: DayKey): Promise<CoachMessage | null> {
  return findMessageWhere(queries, eq(coachMessages.dayKey, dayKey), eq(coachMessages.isActive, true));
}

/** Also finds a morning message that a post-run message has replaced. */
export function findMorningMessage(queries: Queries, dayKey: DayKey): Promise<CoachMessage | null> {
  return findMessageWhere(queries, eq(coachMessages.dayKey, dayKey), eq(coachMessages.kind, 'morning'));
}

/** Newest first. */
export function listMessageSummaries(queries: Queries): Promise<CoachMessageSummary[]> {
  const { id, dayKey, kind, readinessScore, plan, durationMin, headline, createdAt } = coachMessages;
  return queries
    .select({ id, dayKey, kind, readinessScore, plan, durationMin, headline })
    .from(coachMessages)
    .orderBy(desc(dayKey), desc(createdAt), desc(sql`rowid`));
}

/** Stores `advice` as the active message of its day and deactivates the previous one. */
export async function insertActiveMessage(
  transaction: Queries,
  id: string,
  advice: CoachAdvice,
): Promise<CoachMessage> {
  const message = { ...advice, id, isActive: true, sentToWatch: false };
  await transaction
    .update(coachMessages)
    .set({ isActive: false })
    .where(eq(coachMessages.dayKey, advice.dayKey));
  await transaction.insert(coachMessages).values(message);
  return message;
}

export async function setSentToWatch(queries: Queries, id: string): Promise<void> {
  await queries.update(coachMessages).set({ sentToWatch: true }).where(eq(coachMessages.id, id));
}
