import { startPreviewServer } from '../../scripts/previewServer';

export default async function servePreview() {
  const { url, stopServer } = await startPreviewServer();
  process.env.PREVIEW_URL = url;
  return stopServer;
}
