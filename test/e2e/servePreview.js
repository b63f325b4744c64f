import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';

/** Builds the preview and serves it on a free port. Returns Playwright's teardown function. */
export default async function servePreview() {
  execSync('npm run build:preview');
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: 'dev/dist',
      cleanUrls: false,
      rewrites: [{ source: '/', destination: '/index.html' }],
    }),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
