import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/context';
import type { PlaybackStatus, PlaybackTrigger } from '@/services/types';

interface SentenceAudio {
  status: PlaybackStatus;
  replay: () => void;
}

/** `audioUrl` is a question's relative address. Audio stops on unmount and on backgrounding. */
export function useSentenceAudio(audioUrl: string | null, shouldAutoplay: boolean): SentenceAudio {
  const { api, audio } = useServices();
  const [playback, setPlayback] = useState<{ audioUrl: string; status: PlaybackStatus }>();

  function playAudio(trigger: PlaybackTrigger): void {
    if (audioUrl !== null) {
      audio.play(api.baseUrl + audioUrl, trigger, (status) => setPlayback({ audioUrl, status }));
    }
  }

  const startAutoplay = useEffectEvent(() => {
    if (shouldAutoplay) {
      playAudio('autoplay');
    }
  });

  useEffect(() => {
    startAutoplay();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        audio.stop();
      }
    });
    return () => {
      subscription.remove();
      audio.stop();
    };
  }, [audio, audioUrl]);

  const status = playback?.audioUrl === audioUrl ? playback.status : 'idle';
  return { status: audioUrl === null ? 'unavailable' : status, replay: () => playAudio('replay') };
}

export function usePreloadAudio(audioUrl: string | null | undefined): void {
  const { api, audio } = useServices();
  useEffect(() => {
    if (audioUrl) {
      audio.preload(api.baseUrl + audioUrl);
    }
  }, [api, audio, audioUrl]);
}
