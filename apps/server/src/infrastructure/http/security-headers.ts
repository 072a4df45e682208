import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** The public pages run no script and load nothing from another origin. */
export function registerSecurityHeaders(http: FastifyInstance): void {
  http.register(helmet, {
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
}
