import { z } from 'zod';

import type { Period } from '@/services/types';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;
/** The largest time value that a Date accepts. */
const MAX_TIME_MS = 8.64e15;

const singleUnitPeriodSchema = z
  .string()
  .regex(/^P[1-9]\d*[DWMY]$/)
  .transform((text): Period => ({
    unit: PERIOD_UNITS[text.slice(-1) as keyof typeof PERIOD_UNITS],
    count: Number(text.slice(1, -1)),
  }));

/** Google Play writes some day counts with weeks: 30 days is "P4W2D". */
const weekAndDayPeriodSchema = z
  .string()
  .regex(/^P[1-9]\d*W\d+D$/)
  .transform((text): Period => {
    const [weekCount, dayCount] = text.slice(1, -1).split('W');
    return { unit: 'day', count: Number(weekCount) * 7 + Number(dayCount) };
  });

/** An ISO 8601 duration. */
const periodSchema = z.union([singleUnitPeriodSchema, weekAndDayPeriodSchema]);

export const productsReplySchema = z.array(
  z.object({
    productId: z.string().min(1),
    localizedPrice: z.string().min(1),
    period: periodSchema,
    trial: z.object({ period: periodSchema, periodCount: z.int().positive() }).nullish(),
  }),
);

export const purchaseReplySchema = z.enum(['purchased', 'cancelled', 'refused', 'pending']);

export const activePurchasesReplySchema = z.array(
  z.object({
    productId: z.string().min(1),
    /** Google Play does not tell the device. */
    expiresAtMs: z.number().positive().max(MAX_TIME_MS).nullish(),
  }),
);
