import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { ports } from '@dev/scripts/addresses';
import { PROJECT_ROOT, runCommand } from '@dev/scripts/commands';

const root = path.join(PROJECT_ROOT, 'dev/dist');

// The project directory must follow an option's value; after a flag, Expo takes it as that flag's value.
runCommand('npx expo export --no-minify --platform web --output-dir dist dev');

const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
serve({ fetch: app.fetch, hostname: 'localhost', port: ports.app });
