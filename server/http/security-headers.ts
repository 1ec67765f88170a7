import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { ApiSettings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";

export async function sendSecurityHeaders(app: FastifyInstance, settings: ApiSettings) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // react-native-web writes its styles into the page, and so does taking a report's picture.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, new URL(settings.EXPO_PUBLIC_BUGSNAG_URL).origin],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
        objectSrc: [NONE],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}
