function entitlementIn({data, error}) {
  if (error) {
    throw new Error(`The server gave no entitlement: ${error}`);
  }
  return data.entitlement;
}

/** Has the server verify a purchase, and claim it if she is signed in. Null means that the store disowns it. */
export async function sendPurchase({api}, store, proof) {
  const send = (options) => api.post('/billing/purchases', {store, proof}, options);
  const asHer = await send();
  // An ended session must not come between her and what she paid for.
  const result = asHer.status === 401 ? await send({token: null}) : asHer;
  return result.code === 'purchaseRefused' ? null : entitlementIn(result);
}

export async function fetchAccountEntitlement({api, userId}) {
  return userId ? entitlementIn(await api.get('/billing/entitlement')) : null;
}
