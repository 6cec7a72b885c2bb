/** Logs name the route and never the URL, whose query holds coordinates and searches. */
export const loggerOptions = (settings, stream) => ({
  level: settings.logLevel,
  stream,
  serializers: {
    req: (request) => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    // A database error's other properties quote the row that it refused.
    err: ({ name, code, message, stack }) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});
