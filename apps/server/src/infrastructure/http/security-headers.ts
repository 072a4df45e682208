import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** The public pages run no script and load nothing from another origin. */
export function registerSecurityHeaders(http: FastifyInstance): void {
  // @fastify/helmet would construct this middleware again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        fontSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Other subdomains of the operator's domain are not this server's to restrict.
    strictTransportSecurity: { includeSubDomains: false },
  });
  http.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
