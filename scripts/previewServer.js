const esbuild = require('esbuild');
const path = require('node:path');

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dev/dist');

/** Serves the output of `npm run export:preview` on a free loopback port. */
async function startPreviewServer() {
  const context = await esbuild.context({});
  const { port } = await context.serve({
    host: '127.0.0.1',
    port: 0,
    servedir: EXPORT_DIRECTORY,
    fallback: path.join(EXPORT_DIRECTORY, 'index.html'),
  });
  return { url: `http://127.0.0.1:${port}`, stopServer: () => context.dispose() };
}

module.exports = { startPreviewServer };
