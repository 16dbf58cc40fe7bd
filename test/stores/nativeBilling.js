/** The PenlightBilling native module, as Swift and Kotlin answer. */
export function createTestNativeBilling() {
  const store = {
    listed: [],
    getPlans: async () => [
      {id: 'monthly', price: '$4.99', trialPeriod: 'P14D'},
      {id: 'annual', price: '$39.99', trialPeriod: 'P2W'},
    ],
    purchase: jest.fn(async () => {
      store.listed = [{id: 'purchase', proof: 'signed'}];
      return {outcome: 'success', purchase: store.listed[0]};
    }),
    getPurchases: jest.fn(async () => store.listed),
    restore: jest.fn(async () => store.listed),
    finish: jest.fn(async () => {}),
  };
  return store;
}
