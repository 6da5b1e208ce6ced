// Serves the files of adapters/openBrowserFileStore.ts, so that each has a stable URL.

const DOCUMENT_URL_PREFIX = `${self.location.origin}/documents/`;

async function readDocument(fileName) {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('documents');
  return (await directory.getFileHandle(fileName)).getFile();
}

/** A video element can seek only if range requests are answered. */
function createResponse(file, rangeHeader) {
  const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '');
  if (range === null || file.size === 0) return new Response(file);
  const firstByte = Number(range[1]);
  const lastByte = Math.min(Number(range[2] || Infinity), file.size - 1);
  return new Response(file.slice(firstByte, lastByte + 1), {
    status: 206,
    headers: {
      'Content-Range': `bytes ${firstByte}-${lastByte}/${file.size}`,
      'Content-Length': String(lastByte - firstByte + 1),
    },
  });
}

self.addEventListener('install', () => self.skipWaiting());
// A page has no controller on its first load or after a hard reload, and posts a message then.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { url, headers } = event.request;
  if (!url.startsWith(DOCUMENT_URL_PREFIX)) return;
  event.respondWith(
    readDocument(url.slice(DOCUMENT_URL_PREFIX.length)).then(
      (file) => createResponse(file, headers.get('Range')),
      (error) => new Response(String(error), { status: 404 }),
    ),
  );
});
