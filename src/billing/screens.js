export const billingScreens = [
  {name: 'Paywall', title: 'billing.title', load: () => require('./PaywallScreen.js').PaywallScreen},
  {name: 'Terms', title: 'legal.terms.title', load: () => require('./LegalScreens.js').TermsScreen},
  {name: 'Privacy', title: 'legal.privacy.title', load: () => require('./LegalScreens.js').PrivacyScreen},
];
