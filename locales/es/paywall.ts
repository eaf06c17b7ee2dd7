export const paywall = {
  headline: 'Todo el curso, sin internet',
  benefits: {
    questions: 'Las {{total}} preguntas, explicadas y con fuente',
    lessons: 'Las {{total}} lecciones de dos minutos',
    mocks: 'Simulacros ilimitados, por sección y Universal',
    reference: 'Números clave y fichas de refrigerantes',
  },
  plan: 'Tu plan',
  tier: {
    free: 'Gratis',
    monthly: 'Mensual',
    lifetime: 'De por vida',
  },
  tierHint: {
    free: 'Desbloquea todas las lecciones, preguntas y simulacros',
    lapsed: 'No se pudo confirmar tu plan mensual. Conéctate y restáuralo.',
    monthly: 'Todo desbloqueado mientras sigas suscrito',
    lifetime: 'Todo desbloqueado para siempre',
  },
  price: {
    monthly: '{{price}} / mes',
    lifetime: '{{price}}',
  },
  planHint: {
    monthly: 'Se renueva cada mes hasta que canceles',
    lifetime: 'Un solo pago, tuyo para siempre',
  },
  buy: {
    monthly: 'Suscribirme',
    lifetime: 'Comprar',
  },
  renewalTerms:
    'El plan mensual cobra {{price}} a tu cuenta de la tienda ahora y se renueva automáticamente cada mes. Cancela en las suscripciones de tu tienda al menos 24 horas antes de la renovación.',
  freeNote:
    'Sin pagar conservas la primera lección de cada unidad, {{total}} preguntas de Core y un simulacro Core.',
  loadingPrices: 'Cargando precios',
  pricesFailed: 'No se cargaron los precios',
  purchaseFailed: 'No se completó la compra',
  failure: {
    timeout: 'La tienda tardó demasiado en responder. Inténtalo de nuevo.',
    unreachable: 'No se pudo conectar con la tienda. Revisa tu conexión e inténtalo de nuevo.',
    unavailable:
      'La tienda no está disponible en este dispositivo. Revisa que hayas iniciado sesión.',
    refused: 'La tienda rechazó la solicitud. Revisa tu cuenta de la tienda e inténtalo de nuevo.',
  },
  cancelled: {
    purchase: 'Compra cancelada. No se te cobró.',
    restore: 'Restauración cancelada. No cambió nada.',
  },
  overdue: {
    purchase: 'La tienda aún no responde. Si completas el pago, la app se desbloqueará.',
    restore: 'La tienda aún no responde. Si encuentra una compra, la app se desbloqueará.',
  },
  pending: {
    title: 'Pago pendiente',
    message: 'Todo se desbloquea cuando se apruebe. Abre la app de nuevo después de pagar.',
  },
  restore: 'Restaurar',
  restorePurchases: 'Restaurar compras',
  restoring: 'Consultando la tienda…',
  restored: 'Compra restaurada',
  noneFound: 'No se encontraron compras',
  noneFoundHint: 'Revisa que estés usando la cuenta de la tienda con la que pagaste.',
  manageSubscription: 'Administrar suscripción',
  ownsMonthly: 'Tu plan mensual está activo',
  switchToLifetime: 'Cambiar al plan de por vida',
  ownsLifetime: 'Tienes el plan de por vida',
  cancelMonthlyNote:
    'El plan de por vida no cancela tu plan mensual. Cancélalo en tu tienda para que no se renueve.',
};
