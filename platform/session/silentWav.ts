const SAMPLE_RATE = 8000;
/** Browsers take anything under five seconds for a sound effect, and show no controls for it. */
const SECONDS = 6;
const BYTES_PER_FRAME = 2;
const PCM = 1;
const MONO = 1;

function chunk(name: string, ...parts: BlobPart[]): Blob {
  const body = new Blob(parts);
  return new Blob([name, Uint32Array.of(body.size), body], { type: 'audio/wav' });
}

/** A few seconds of silence, as a file that a media element can play. */
export function silentWav(): Blob {
  const format = chunk(
    'fmt ',
    Uint16Array.of(PCM, MONO),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * BYTES_PER_FRAME),
    Uint16Array.of(BYTES_PER_FRAME, BYTES_PER_FRAME * 8),
  );
  return chunk('RIFF', 'WAVE', format, chunk('data', new Int16Array(SAMPLE_RATE * SECONDS)));
}
