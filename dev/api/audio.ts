// One silent frame of MPEG-1 Layer III, mono, at 32 kbit/s and 48 kHz, lasts 24 ms.
const FRAME_HEADER = [0xff, 0xfb, 0x14, 0xc0];
const FRAME_BYTE_COUNT = 96;
const FRAME_COUNT = 250;

/** Six seconds of silence for any verse, marked as test audio. */
export function respondWithTestAudio(): Response {
  const bytes = new Uint8Array(FRAME_BYTE_COUNT * FRAME_COUNT);
  for (let offset = 0; offset < bytes.length; offset += FRAME_BYTE_COUNT) {
    bytes.set(FRAME_HEADER, offset);
  }
  return new Response(bytes, {
    headers: { 'Content-Type': 'audio/mpeg', 'X-Audio-Source': 'test' },
  });
}
