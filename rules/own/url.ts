import { ImportError } from './importError';

/** Does not match a host with a port, such as "example.com:8080/rain.mp3". */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i;
/** Whitespace, invisible marks, angle brackets and quotes around a URL copied from a message. */
const DELIMITERS = /^[\s\p{Cf}<"“]+|[\s\p{Cf}>"”]+$/gu;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Converts `input` to an http(s) URL, or throws. Credentials are rejected because URLs sync. */
export function normalizeUrl(input: string): string {
  const text = input.replace(DELIMITERS, '');
  const url = parseUrl(SCHEME.test(text) ? text : `https://${text}`);
  // Chromium percent-encodes spaces in a host, where other parsers throw.
  const isValid = url && /^https?:$/.test(url.protocol) && !url.host.includes('%');
  if (!isValid) throw new ImportError('invalidUrl');
  if (url.username || url.password) throw new ImportError('credentialsInUrl');
  return url.href;
}

export function getHostname(url: string | null): string {
  return parseUrl(url ?? '')?.hostname ?? '';
}

/** Returns the last path segment of `url`, percent-decoded if its encoding is valid. */
export function getUrlFileName(url: string): string {
  const segment = new URL(url).pathname.split('/').findLast(Boolean) ?? '';
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

export function isAudioContentType(contentType: string | null): boolean {
  return /^\s*audio\//i.test(contentType ?? '');
}
