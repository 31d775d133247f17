import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioService, LOAD_TIMEOUT_MS } from './audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    isLoaded: false,
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    addListener(_eventName, listener) {
      this.emitStatus = listener;
    },
  })),
}));

jest.useFakeTimers();

const onStatus = jest.fn();
const getPlayer = (index = 0) => createAudioPlayer.mock.results[index].value;
let audio;

beforeEach(() => {
  jest.clearAllTimers();
  audio = createAudioService();
});

async function playClip(trigger = 'autoplay') {
  audio.play('a.mp3', trigger, onStatus);
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ['autoplay', false],
  ['replay', true],
])('%s mixes with other audio and sets playsInSilentMode to %s', async (trigger, expected) => {
  await playClip(trigger);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: expected,
    interruptionMode: 'mixWithOthers',
  });
});

test('a preloaded clip plays without a second load', async () => {
  audio.preload('a.mp3');

  await playClip();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(getPlayer().play).toHaveBeenCalledTimes(1);
});

test('the status follows the playback', async () => {
  await playClip();

  getPlayer().emitStatus({ playing: true });
  getPlayer().emitStatus({ didJustFinish: true });

  expect(onStatus.mock.calls.flat()).toEqual(['idle', 'playing', 'idle']);
});

test('a replay starts from the beginning', async () => {
  await playClip();
  getPlayer().currentTime = 2;

  await playClip('replay');

  expect(getPlayer().seekTo).toHaveBeenCalledWith(0);
});

test('a playback that is stopped before it starts stays silent', async () => {
  audio.play('a.mp3', 'autoplay', onStatus);

  audio.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPlayer().play).not.toHaveBeenCalled();
});

test('stopping pauses a player that is still loading', async () => {
  await playClip();

  audio.stop();

  expect(getPlayer().pause).toHaveBeenCalled();
});

test('a stopped player is removed, so that a return to the foreground cannot resume it', async () => {
  await playClip();

  audio.stop();

  expect(getPlayer().remove).toHaveBeenCalled();
});

test('a replay after a stop uses a new player', async () => {
  await playClip();
  audio.stop();

  await playClip('replay');

  expect(getPlayer(1).play).toHaveBeenCalled();
});

test('a load error makes the audio unavailable', async () => {
  await playClip();

  getPlayer().emitStatus({ error: 'not found' });

  expect(onStatus).toHaveBeenLastCalledWith('unavailable');
});

test('a clip that never loads becomes unavailable', async () => {
  await playClip();

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  expect(onStatus).toHaveBeenLastCalledWith('unavailable');
});

test('a loaded clip that the silent switch mutes stays available', async () => {
  await playClip();
  getPlayer().isLoaded = true;

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  expect(onStatus).not.toHaveBeenCalledWith('unavailable');
});

test('a clip whose preload failed is loaded again', async () => {
  audio.preload('a.mp3');
  getPlayer().emitStatus({ error: 'offline' });

  await playClip();

  expect(getPlayer(1).play).toHaveBeenCalled();
});

test('the least recently used of four clips is released', () => {
  ['a', 'b', 'c', 'a', 'd'].forEach((url) => audio.preload(url));

  const releaseCounts = [0, 1, 2, 3].map((index) => getPlayer(index).release.mock.calls.length);

  expect(releaseCounts).toEqual([0, 1, 0, 0]);
});
