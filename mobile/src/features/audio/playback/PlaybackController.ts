import type { Language } from '@/i18n';
import type { VerseKey } from '@/quran';
import type { AudioPlayer, AudioPlayerEvent } from '@/services/audioPlayer';

import { formatArtist, formatTrackTitle } from './describeTrack';
import { IDLE_STATE, type PlaybackState } from './playbackState';
import {
  findNextTrack,
  getOpeningTrack,
  getRecitedVerseKey,
  type PlaybackMode,
  type Track,
} from './track';
import type { RecitationCache } from '../cache/RecitationCache';

// A longer step between two progress events is a seek from the lock screen.
const MAX_PROGRESS_STEP_SECONDS = 2;
const PREFETCHED_TRACK_COUNT = 2;

export interface PlaybackOptions {
  speed: number;
  /** The language of the lock screen's texts. */
  language: Language;
  /** Receives the real time that passed while audio was heard. */
  onListen(seconds: number): void;
}

/** The one player of the app. Its state follows the device, which a call can pause. */
export class PlaybackController {
  private state = IDLE_STATE;
  private options: PlaybackOptions = { speed: 1, language: 'en', onListen: () => undefined };
  private readonly listeners = new Set<() => void>();
  /** Identifies the latest load, so that an earlier one that finishes later is dropped. */
  private loadId = 0;
  /** Whether the player holds the current track and has not reached its end. */
  private isLoaded = false;

  constructor(
    private readonly player: AudioPlayer,
    private readonly cache: RecitationCache,
  ) {}

  readonly getState = (): PlaybackState => this.state;

  /** Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Follows the player's events. Returns the function that stops playback and disconnects. */
  connect(): () => void {
    const unsubscribe = this.player.subscribe((event) => this.handleEvent(event));
    return () => {
      unsubscribe();
      this.stop();
    };
  }

  setOptions(options: PlaybackOptions): void {
    const hasNewSpeed = options.speed !== this.options.speed;
    this.options = options;
    if (hasNewSpeed && this.state.status === 'playing') this.player.play(options.speed);
  }

  setMode(mode: PlaybackMode): void {
    this.setState({ mode });
  }

  play(verseKey: VerseKey, mode: PlaybackMode): void {
    this.player.pause();
    void this.loadTrack(getOpeningTrack(verseKey, mode), mode);
  }

  /** Pauses, resumes, replays a finished verse, or retries a failed one. */
  togglePlayback(): void {
    const { track, mode, status } = this.state;
    if (!track) return;
    if (status === 'loading') {
      this.unloadTrack({ status: 'paused' });
    } else if (status === 'playing') {
      this.player.pause();
      this.setState({ status: 'paused' });
    } else if (this.isLoaded) {
      this.startPlayer();
    } else {
      void this.loadTrack(track, mode);
    }
  }

  stop(): void {
    this.unloadTrack(IDLE_STATE);
  }

  /** Empties the player, or the lock screen could play the previous file under this track. */
  private unloadTrack(changes: Partial<PlaybackState>): void {
    this.loadId++;
    this.isLoaded = false;
    void this.player.unload();
    this.setState(changes);
  }

  private setState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  private startPlayer(): void {
    this.setState({ status: 'playing' });
    this.player.play(this.options.speed);
  }

  private async loadTrack(track: Track, mode: PlaybackMode): Promise<void> {
    const loadId = ++this.loadId;
    this.isLoaded = false;
    this.setState({ ...IDLE_STATE, status: 'loading', track, mode });
    try {
      const { uri, isTestAudio } = await this.cache.getFile(getRecitedVerseKey(track));
      if (loadId !== this.loadId) return;
      const { language } = this.options;
      const title = formatTrackTitle(track, language);
      await this.player.load({ uri, title, artist: formatArtist(isTestAudio, language) });
      if (loadId !== this.loadId) return;
      this.isLoaded = true;
      this.setState({ isTestAudio });
      this.startPlayer();
      this.prefetchAfter(track);
    } catch (error) {
      if (loadId === this.loadId) this.unloadTrack({ status: 'failed', error });
    }
  }

  private prefetchAfter(currentTrack: Track): void {
    const verseKeys: VerseKey[] = [];
    let track = findNextTrack(currentTrack, this.state.mode);
    while (track && verseKeys.length < PREFETCHED_TRACK_COUNT) {
      verseKeys.push(getRecitedVerseKey(track));
      track = findNextTrack(track, this.state.mode);
    }
    void this.cache.prefetchFiles(verseKeys);
  }

  private handleEvent(event: AudioPlayerEvent): void {
    const { track, status } = this.state;
    if (!track || status === 'failed') return;
    // The other events that arrive during a load describe the previous file.
    if (status === 'loading' && event.type !== 'error') return;
    switch (event.type) {
      case 'playingChange':
        // The lock screen can restart a finished verse.
        this.isLoaded ||= event.isPlaying;
        return this.setState({ status: event.isPlaying ? 'playing' : 'paused' });
      case 'progress':
        return this.handleProgress(event.positionSeconds, event.durationSeconds);
      case 'end':
        return this.handleEnd(track);
      case 'error':
        return this.handleError(track);
    }
  }

  private handleProgress(positionSeconds: number, durationSeconds: number): void {
    if (!this.isLoaded || positionSeconds === this.state.positionSeconds) return;
    const stepSeconds = (positionSeconds - this.state.positionSeconds) / this.options.speed;
    const isSeek = stepSeconds < 0 || stepSeconds > MAX_PROGRESS_STEP_SECONDS;
    if (this.state.status === 'playing' && !isSeek) this.options.onListen(stepSeconds);
    this.setState({ positionSeconds, durationSeconds });
  }

  private handleEnd(track: Track): void {
    if (!this.isLoaded) return;
    this.isLoaded = false;
    const nextTrack = findNextTrack(track, this.state.mode);
    if (nextTrack) void this.loadTrack(nextTrack, this.state.mode);
    else this.setState({ status: 'paused', positionSeconds: 0 });
  }

  private handleError(track: Track): void {
    const verseKey = getRecitedVerseKey(track);
    // A retry must download the file again.
    void this.cache.deleteFiles([verseKey]);
    this.unloadTrack({
      status: 'failed',
      error: new Error(`The player could not decode the file of verse ${verseKey}.`),
    });
  }
}
