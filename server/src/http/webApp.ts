import { join } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';
import type { Config } from '../config';

const hashedName = /[.-][0-9a-f]{8,}\./;

export const securityHeaders = ({ allowPrivateGateways }: Config) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        scriptSrc: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Each shop chooses its own card processor, whose form is shown in a frame.
        frameSrc: [
          "'self'",
          'https:',
          ...(allowPrivateGateways ? ['http:'] : []),
        ],
      },
    },
  });

/** Serves the web build. Every screen's address gives the same page. */
export function webApp({ webRoot }: Config): Router {
  const files = serveCompressed(webRoot, {
    index: false,
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      index: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          hashedName.test(path.slice(webRoot.length))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  });
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', files)
    .get(/^\/app\/[^.]*$/, (_request, response) =>
      response
        .set('Cache-Control', 'no-cache')
        .sendFile(join(webRoot, 'index.html'), { dotfiles: 'allow' }),
    );
}
