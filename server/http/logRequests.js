/** Logs a route's pattern and never its address, whose ids and query are the caller's own words. */
export function logRequests({logger}) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      logger.info({method: request.method, route: request.route?.path, status: response.statusCode, ms}, 'request');
    });
    next();
  };
}
