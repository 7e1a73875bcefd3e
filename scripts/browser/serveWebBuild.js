import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { runExpo } from '../runExpo';

/** Exports the web build of the Expo project in projectDirectory and serves it on loopback. Returns { url, close }. */
export async function serveWebBuild(projectDirectory) {
  const outputDirectory = path.resolve(projectDirectory, 'dist', `web-${process.pid}`);
  runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, projectDirectory]);

  const server = createServer(sirv(outputDirectory, { dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
