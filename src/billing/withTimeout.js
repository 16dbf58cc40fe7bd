/** Settles as `work` does, or resolves to `fallback` after `ms`. The work itself carries on. */
export function withTimeout(work, ms, fallback) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
