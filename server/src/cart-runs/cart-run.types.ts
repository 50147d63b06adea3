export const CART_ADAPTERS = ['cookieRest', 'bearerRest', 'bearerGraphql'] as const;
export type CartAdapterName = (typeof CART_ADAPTERS)[number];

export const CREDENTIAL_SOURCES = ['cookie', 'localStorage'] as const;
export type CredentialSource = (typeof CREDENTIAL_SOURCES)[number];

export const ACTIVE_STATES = ['signingIn', 'filling', 'verifying'] as const;
export type ActiveState = (typeof ACTIVE_STATES)[number];

export const CART_RUN_STATES = [...ACTIVE_STATES, 'matched', 'mismatch', 'failed'] as const;
export type CartRunState = (typeof CART_RUN_STATES)[number];

export const FAILURE_REASONS = ['cancelled', 'siteUnreachable', 'siteError', 'storeRefused'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const OMISSION_REASONS = ['notFound', 'lowConfidence', 'conflicting'] as const;
export type OmissionReason = (typeof OMISSION_REASONS)[number];

export const SKIP_REASONS = ['outOfStock', 'existingQuantityKept'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const DIFFERENCE_REASONS = ['quantity', 'price', 'promotion'] as const;
export type DifferenceReason = (typeof DIFFERENCE_REASONS)[number];
