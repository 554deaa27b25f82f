import { z } from 'zod';

import { timestampSchema } from '../../models/fieldSchemas';
import { isoPeriodSchema } from './isoPeriod';

// modules/store-billing/ios/Payloads.swift produces these shapes.

export const productSchema = z.object({
  productId: z.string(),
  displayPrice: z.string().min(1),
  price: z.number().positive(),
  introductoryOffer: z
    .object({ isEligible: z.boolean(), isFreeTrial: z.boolean(), period: isoPeriodSchema })
    .optional(),
});
export type AppStoreProduct = z.infer<typeof productSchema>;

export const transactionSchema = z.discriminatedUnion('isVerified', [
  z.object({ isVerified: z.literal(false) }),
  z.object({
    isVerified: z.literal(true),
    productId: z.string(),
    isRevoked: z.boolean(),
    isUpgraded: z.boolean(),
    expiresAt: timestampSchema.optional(),
    /** Absent before iOS 17.2. */
    isTrial: z.boolean().optional(),
    /** Absent when StoreKit has no verified renewal information. */
    willRenew: z.boolean().optional(),
  }),
]);
export type AppStoreTransaction = z.infer<typeof transactionSchema>;

export const purchaseResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('success'), transaction: transactionSchema }),
  z.object({ status: z.literal('userCancelled') }),
  z.object({ status: z.literal('pending') }),
]);
