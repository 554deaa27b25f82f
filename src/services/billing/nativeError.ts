import { z } from 'zod';

import { BillingCancelledError, BillingError } from './billingService';

// Google documents ERROR as a transient failure inside Google Play.
const UNREACHABLE_CODES = ['NETWORK_ERROR', 'SERVICE_DISCONNECTED', 'SERVICE_UNAVAILABLE', 'ERROR'];

const nativeErrorSchema = z.object({ code: z.string() });

/** Returns the `code` that Errors.swift or Errors.kt put on `error`. */
export function getNativeErrorCode(error: unknown): string | undefined {
  return nativeErrorSchema.safeParse(error).data?.code;
}

export function toBillingError(operationName: string, error: unknown): BillingError {
  if (error instanceof BillingError) return error;

  const nativeCode = getNativeErrorCode(error);
  const message = `${operationName} failed with nativeCode=${nativeCode}: ${String(error)}`;
  if (nativeCode === 'USER_CANCELED') return new BillingCancelledError(message, { cause: error });

  const isUnreachable = UNREACHABLE_CODES.some((code) => code === nativeCode);
  return new BillingError(isUnreachable ? 'unreachable' : 'refused', message, { cause: error });
}
