import type { Page } from '@playwright/test';

interface AudioStart {
  path: string;
  /** Since the learner's last click. */
  delayMs: number;
}

/** Returns a list that grows whenever the browser actually starts to play a sound. */
export async function recordAudioStarts(page: Page): Promise<AudioStart[]> {
  const audioStarts: AudioStart[] = [];
  await page.exposeFunction('reportAudioStart', (start: AudioStart) => audioStarts.push(start));
  await page.addInitScript(() => {
    const { reportAudioStart } = window as unknown as { reportAudioStart(start: AudioStart): void };
    let clickedAt = 0;
    window.addEventListener('click', () => (clickedAt = performance.now()), { capture: true });

    // Players are not attached to the document, so their events cannot be observed from outside.
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      reportAudioStart({
        path: new URL(this.src).pathname,
        delayMs: performance.now() - clickedAt,
      });
    };
  });
  return audioStarts;
}
