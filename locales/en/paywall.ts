export const paywall = {
  headline: 'The whole course, offline',
  benefits: {
    questions: 'All {{total}} questions, explained and cited',
    lessons: 'All {{total}} two-minute lessons',
    mocks: 'Unlimited section and Universal mocks',
    reference: 'Key numbers and refrigerant cards',
  },
  plan: 'Your plan',
  tier: {
    free: 'Free',
    monthly: 'Monthly',
    lifetime: 'Lifetime',
  },
  tierHint: {
    free: 'Unlock every lesson, question and mock',
    lapsed: 'Your monthly plan could not be confirmed. Go online and restore it.',
    monthly: 'Everything is unlocked while you subscribe',
    lifetime: 'Everything is unlocked for good',
  },
  price: {
    monthly: '{{price}} / month',
    lifetime: '{{price}}',
  },
  planHint: {
    monthly: 'Renews each month until you cancel',
    lifetime: 'Pay once, keep it for good',
  },
  buy: {
    monthly: 'Subscribe',
    lifetime: 'Buy Lifetime',
  },
  renewalTerms:
    "Monthly charges {{price}} to your store account now and renews automatically each month. Cancel in your store's subscription settings at least 24 hours before it renews.",
  freeNote:
    'Without paying you keep the first lesson of each unit, {{total}} Core questions and one Core mock.',
  loadingPrices: 'Loading prices',
  pricesFailed: 'Prices did not load',
  purchaseFailed: 'The purchase did not go through',
  failure: {
    timeout: 'The store took too long to answer. Try again.',
    unreachable: 'The store could not be reached. Check your connection and try again.',
    unavailable: 'The store is not available on this device. Check that you are signed in to it.',
    refused: 'The store refused the request. Check your store account and try again.',
  },
  cancelled: {
    purchase: 'Purchase cancelled. You were not charged.',
    restore: 'Restore cancelled. Nothing changed.',
  },
  overdue: {
    purchase: 'The store has not answered yet. If you complete the payment, the app will unlock.',
    restore: 'The store has not answered yet. If it finds a purchase, the app will unlock.',
  },
  pending: {
    title: 'Payment pending',
    message: 'Everything unlocks once it is approved. Open the app again after you pay.',
  },
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  restoring: 'Asking the store…',
  restored: 'Purchase restored',
  noneFound: 'No purchases found',
  noneFoundHint: 'Check that you are signed in to the store account you paid with.',
  manageSubscription: 'Manage subscription',
  ownsMonthly: 'Your monthly plan is active',
  switchToLifetime: 'Switch to Lifetime',
  ownsLifetime: 'Lifetime is yours',
  cancelMonthlyNote:
    'Lifetime does not cancel your monthly plan. Cancel it in your store so it does not renew.',
};
