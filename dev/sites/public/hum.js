/* eslint-env browser */

// Generates the radio site's audio, so that the repository holds no media file.
const SAMPLE_RATE_HZ = 8000;
const TONE_HZ = 160;
const DURATION_SECONDS = 30;

const samples = Int16Array.from(
  { length: SAMPLE_RATE_HZ * DURATION_SECONDS },
  (_, index) => 2000 * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ),
);

// A WAV file of 16-bit mono PCM.
const riffHeader = ['RIFF', Uint32Array.of(36 + samples.byteLength), 'WAVE'];
const formatChunk = [
  'fmt ',
  Uint32Array.of(16),
  Uint16Array.of(1, 1),
  Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 2),
  Uint16Array.of(2, 16),
];
const dataChunk = ['data', Uint32Array.of(samples.byteLength), samples];
const file = new Blob([...riffHeader, ...formatChunk, ...dataChunk], { type: 'audio/wav' });

document.querySelector('audio').src = URL.createObjectURL(file);
