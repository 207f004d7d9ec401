import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';

import { readFixture } from './audioFixtures';

const MP3 = readFixture('tone.mp3');
const AUDIO_HEADERS = { 'Content-Type': 'audio/mpeg' };
const OVERSIZE_BYTES = 101e6;
export const DOWNLOAD_FAILED = 'Download failed. Check the link and try again.';
const TOO_LARGE = 'That file is over the 100 MB limit. Choose a smaller one.';
const NOT_HTTP = `${DOWNLOAD_FAILED} It must be an http or https address.`;

function sendHalfBody(response, onSent) {
  response
    .writeHead(200, { ...AUDIO_HEADERS, 'Content-Length': 2 * MP3.length })
    .write(MP3, onSent);
}

const ROUTES = {
  '/Porch%20Rain.mp3': (response) => response.writeHead(200, AUDIO_HEADERS).end(MP3),
  '/redirect': (response) => response.writeHead(302, { Location: '/Porch%20Rain.mp3' }).end(),
  '/type-parameters.mp3': (response) =>
    response.writeHead(200, { 'Content-Type': 'Audio/MPEG; charset=binary' }).end(MP3),
  '/no-extension?id=7': (response) =>
    response.writeHead(200, AUDIO_HEADERS).end(readFixture('tone.m4a')),
  '/not-found.mp3': (response) => response.writeHead(404, AUDIO_HEADERS).end(),
  '/html': (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>'),
  '/html-as-audio': (response) => response.writeHead(200, AUDIO_HEADERS).end('<html>'),
  '/redirect-loop': (response) => response.writeHead(302, { Location: '/redirect-loop' }).end(),
  '/dropped-connection': (response) => sendHalfBody(response, () => response.destroy()),
  '/stall': (response) => sendHalfBody(response),
  '/oversize-length': (response) =>
    response.writeHead(200, { ...AUDIO_HEADERS, 'Content-Length': OVERSIZE_BYTES }).write(MP3),
  // Content-Length counts the compressed bytes, so it understates the body.
  '/false-length': (response) => {
    const body = gzipSync(Buffer.alloc(OVERSIZE_BYTES), { level: 1 });
    const headers = { ...AUDIO_HEADERS, 'Content-Encoding': 'gzip', 'Content-Length': body.length };
    response.writeHead(200, headers).end(body);
  },
  '/endless-body': (response) => {
    const chunk = Buffer.alloc(1e6);
    const writeChunk = (error) => error || response.write(chunk, writeChunk);
    response.writeHead(200, AUDIO_HEADERS).write(MP3, writeChunk);
  },
};

/** `[route, expectedName]` */
export const VALID_LINKS = [
  ['/Porch Rain.mp3', 'Porch Rain'],
  ['/redirect', 'redirect'],
  ['/type-parameters.mp3', 'type-parameters'],
  ['/no-extension?id=7', 'no-extension'],
];

/** `[route or URL, expectedMessage]`. Adjacent messages differ, so a stale one cannot pass. */
export const FAILING_LINKS = [
  ['/not-found.mp3', `${DOWNLOAD_FAILED} The server answered 404.`],
  ['/html', `${DOWNLOAD_FAILED} The server did not send audio.`],
  ['/html-as-audio', 'That file is not audio. Choose an m4a, mp3, wav, aiff or caf file.'],
  ['/redirect-loop', DOWNLOAD_FAILED],
  ['/oversize-length', TOO_LARGE],
  ['/dropped-connection', DOWNLOAD_FAILED],
  ['/false-length', TOO_LARGE],
  [pathToFileURL(path.join(__dirname, '../files/tone.mp3')).href, NOT_HTTP],
  ['/endless-body', TOO_LARGE],
  ['javascript:void(0)', NOT_HTTP],
];

/** Serves `ROUTES` on a free loopback port. */
export async function startLinkServer() {
  const openResponses = new Set();
  const server = createServer((request, response) => {
    openResponses.add(response.on('close', () => openResponses.delete(response)));
    response.setHeader('Access-Control-Allow-Origin', '*');
    ROUTES[request.url](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    resolveUrl: (route) => (route.startsWith('/') ? `${origin}${route}` : route),
    waitForDisconnects: () =>
      Promise.all([...openResponses].map((response) => once(response, 'close'))),
    stopServer: () => server.close().closeAllConnections(),
  };
}
