export const subscription = {
  title: 'Larum Plus',
  tagline: 'Know the air you live in.',
  seePlan: 'See plan',
  benefits: {
    moldRisk: { title: 'Mold risk', subtitle: 'Spot damp before it shows' },
    comfort: { title: 'Thermal comfort', subtitle: 'How each room really feels' },
    history: { title: '7-day charts and weekly reports', subtitle: 'See what changed, and when' },
    discount: {
      title: '{{percent}}% off in the Larum shop',
      subtitle: 'On every alarm and detector',
    },
  },
  plan: {
    month: { name: 'Monthly', buy: 'Buy · {{price}} a month' },
    year: { name: 'Yearly', buy: 'Buy · {{price}} a year' },
    terms: 'Renews until you cancel',
  },
  buy: 'Buy',
  restore: 'Restore purchase',
  alertsAreFree: 'Safety alerts are always free.',
  offline: 'Go online to buy or restore Larum Plus.',
  noPlan: 'Can’t reach the store to get the price.',
  expired: {
    title: 'Your plan ended on {{date}}',
    message: 'Buy it again and your charts and reports come straight back.',
  },
  pending: {
    title: 'Your purchase is safe',
    message: 'We haven’t confirmed it yet and will keep trying. You won’t pay twice.',
    action: 'Confirm purchase now',
  },
  active: {
    badge: 'Active',
    renews: 'Renews on {{date}}',
    until: 'Paid until {{date}}',
    included: 'Included in your plan',
    manage: 'Change or cancel the plan in your app store’s subscription settings.',
  },
  discount: {
    title: 'Your {{percent}}% shop discount',
    hint: 'Enter this code at checkout.',
    copy: 'Copy code',
    copied: 'Code copied',
    openShop: 'Open the shop',
  },
  outcomes: {
    activated: 'Welcome to Larum Plus',
    nothingToRestore: 'This store account has no purchase to restore.',
    ended: 'That purchase has ended. Buy Larum Plus again to continue.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    refused: 'The store declined the purchase. Check your payment method and try again.',
  },
} as const;
