import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { AudioService, PlaybackStatus, PlaybackTrigger } from '@/services/types';

/** The previous, the current and the next question. */
const MAX_CLIP_COUNT = 3;
export const LOAD_TIMEOUT_MS = 15_000;

interface Clip {
  url: string;
  player: AudioPlayer;
  /** Latched, because expo-audio reports a load failure only in an event. */
  hasFailed: boolean;
}

interface Playback {
  clip: Clip;
  onStatus: (status: PlaybackStatus) => void;
  loadTimer: ReturnType<typeof setTimeout>;
}

export function createAudioService(): AudioService {
  /** By URL, least recently used first. */
  const clips = new Map<string, Clip>();
  let playback: Playback | null = null;

  function endPlayback(status: PlaybackStatus): void {
    if (!playback) {
      return;
    }
    const { clip, onStatus, loadTimer } = playback;
    playback = null;
    clearTimeout(loadTimer);
    clip.player.pause();
    onStatus(status);
  }

  function failClip(clip: Clip): void {
    clip.hasFailed = true;
    if (playback?.clip === clip) {
      endPlayback('unavailable');
    }
  }

  function createClip(url: string): Clip {
    // By default iOS deactivates the session 100 ms after a pause, which silences a playback that
    // is still loading or seeking.
    const player = createAudioPlayer({ uri: url }, { keepAudioSessionActive: true });
    const clip = { url, player, hasFailed: false };
    player.addListener('playbackStatusUpdate', ({ error, didJustFinish, playing }) => {
      if (error) {
        failClip(clip);
      } else if (playback?.clip === clip && didJustFinish) {
        endPlayback('idle');
      } else if (playback?.clip === clip && playing) {
        playback.onStatus('playing');
      }
    });
    return clip;
  }

  function releaseClip(clip: Clip): void {
    if (playback?.clip === clip) {
      endPlayback('idle');
    }
    clips.delete(clip.url);
    // On Android, `release` frees the player and only `remove` unregisters it.
    clip.player.remove();
    clip.player.release();
  }

  /** Replaces a failed clip, so that a replay after reconnection loads it again. */
  function loadClip(url: string): Clip {
    const cachedClip = clips.get(url);
    if (cachedClip?.hasFailed) {
      releaseClip(cachedClip);
    }
    const clip = clips.get(url) ?? createClip(url);
    clips.delete(url);
    clips.set(url, clip);
    for (const oldClip of [...clips.values()].slice(0, -MAX_CLIP_COUNT)) {
      releaseClip(oldClip);
    }
    return clip;
  }

  async function startPlayback(request: Playback, trigger: PlaybackTrigger): Promise<void> {
    const { player } = request.clip;
    await Promise.all([
      setAudioModeAsync({
        playsInSilentMode: trigger === 'replay',
        interruptionMode: 'mixWithOthers',
      }),
      player.currentTime > 0 && player.seekTo(0),
    ]);
    if (playback === request) {
      player.play();
    }
  }

  return {
    preload: (url) => {
      loadClip(url);
    },
    play: (url, trigger, onStatus) => {
      endPlayback('idle');
      const clip = loadClip(url);
      const loadTimer = setTimeout(() => clip.player.isLoaded || failClip(clip), LOAD_TIMEOUT_MS);
      playback = { clip, onStatus, loadTimer };
      onStatus('idle');
      startPlayback(playback, trigger).catch(() => failClip(clip));
    },
    stop: () => {
      // A pause is not enough: expo-audio resumes a player that the background or a call paused.
      if (playback) {
        releaseClip(playback.clip);
      }
    },
  };
}
