import type { Services } from '@/services';
import type { AudioPlayer, AudioPlayerEvent, AudioSource } from '@/services/audioPlayer';
import type { AudioStore, StoredFile } from '@/services/audioStore';

export interface MemoryAudioPlayer extends AudioPlayer {
  source: AudioSource | null;
  isPlaying: boolean;
  speed: number;
  emitEvent(event: AudioPlayerEvent): void;
  /** Reports the progress that `seconds` of real time bring, four times a second. */
  advanceTime(seconds: number): void;
}

export function createMemoryAudioPlayer(): MemoryAudioPlayer {
  const listeners = new Set<(event: AudioPlayerEvent) => void>();
  let positionSeconds = 0;

  function setIsPlaying(isPlaying: boolean) {
    if (player.isPlaying === isPlaying) return;
    player.isPlaying = isPlaying;
    player.emitEvent({ type: 'playingChange', isPlaying });
  }

  const player: MemoryAudioPlayer = {
    source: null,
    isPlaying: false,
    speed: 1,
    async load(source) {
      player.source = source;
      positionSeconds = 0;
    },
    async unload() {
      player.source = null;
      setIsPlaying(false);
    },
    play(speed) {
      player.speed = speed;
      setIsPlaying(true);
    },
    pause: () => setIsPlaying(false),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    advanceTime(seconds) {
      for (let tick = 0; tick < seconds * 4; tick++) {
        if (player.isPlaying) positionSeconds += player.speed / 4;
        player.emitEvent({ type: 'progress', positionSeconds, durationSeconds: 120 });
      }
    },
  };
  return player;
}

export function createMemoryAudioStore(): AudioStore {
  const files = new Map<string, StoredFile>();
  return {
    findFileUri: async (name) => (files.has(name) ? `file:///audio/${name}` : null),
    async writeFile(name, bytes) {
      files.set(name, { name, byteCount: bytes.length, writtenAtMs: Date.now() });
      return `file:///audio/${name}`;
    },
    listFiles: async () => [...files.values()],
    deleteFile: async (name) => void files.delete(name),
    clearFiles: async () => files.clear(),
  };
}

type MediaServiceName =
  'audioPlayer' | 'audioStore' | 'fileSharing' | 'photoLibrary' | 'viewCapture';

export function createMediaServices(): Pick<Services, MediaServiceName> {
  return {
    audioPlayer: createMemoryAudioPlayer(),
    audioStore: createMemoryAudioStore(),
    fileSharing: {
      shareFile: jest.fn(async () => undefined),
      shareTextFile: jest.fn(async () => undefined),
      clearTemporaryFiles: jest.fn(async () => undefined),
    },
    photoLibrary: {
      requestWritePermission: async () => true,
      saveImage: jest.fn(async () => undefined),
    },
    viewCapture: {
      captureView: jest.fn(async (_view, { fileName }) => `file:///${fileName}`),
      captureScreen: jest.fn(async () => new Blob(['screenshot'])),
    },
  };
}
