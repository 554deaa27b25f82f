/** The outcome of an operation that a product rule can refuse. */
export type Result<TReason extends string> = { ok: true } | { ok: false; reason: TReason };
