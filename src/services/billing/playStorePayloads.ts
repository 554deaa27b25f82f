import { z } from 'zod';

import { isoPeriodSchema } from './isoPeriod';

// Payloads.kt in modules/store-billing/android produces these shapes.

const pricingPhaseSchema = z.object({
  billingPeriod: isoPeriodSchema,
  formattedPrice: z.string(),
  priceAmountMicros: z.number().int().nonnegative(),
});

const offerSchema = z.object({
  offerToken: z.string().min(1),
  /** In billing order. The last phase is the base plan's recurring price. */
  pricingPhases: z.array(pricingPhaseSchema),
});
export type PlayOffer = z.infer<typeof offerSchema>;

export const productSchema = z.object({ productId: z.string(), offers: z.array(offerSchema) });
export type PlayProduct = z.infer<typeof productSchema>;

export const purchaseSchema = z.object({
  productIds: z.array(z.string()),
  purchaseToken: z.string().min(1),
  purchaseState: z.enum(['PURCHASED', 'PENDING', 'UNSPECIFIED_STATE']),
  isAcknowledged: z.boolean(),
  isAutoRenewing: z.boolean(),
});
export type PlayPurchase = z.infer<typeof purchaseSchema>;
