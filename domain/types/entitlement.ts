export const TIERS = ['free', 'monthly', 'lifetime'] as const;
export type Tier = (typeof TIERS)[number];

export type Entitlement = {
  tier: Tier;
  expiresAt: string | null;
  lastVerifiedAt: string;
  /** The consecutive online Play answers that did not list a cached lifetime purchase. */
  lifetimeAbsence?: { answerCount: number; firstAnswerAt: string };
};

/** The entitlement of an installation that the store has never answered. */
export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  lastVerifiedAt: new Date(0).toISOString(),
};
