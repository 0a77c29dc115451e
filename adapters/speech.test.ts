import * as Audio from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';

import { createSpeech } from './speech';

jest.mock('expo-audio', () => ({ __esModule: true }));
jest.mock('expo-speech', () => ({ __esModule: true }));

const flushPromises = () => new Promise(setImmediate);

/** Like Android's engine it starts late and until then ignores `stop`; like iOS's it ducks. */
function createSubject() {
  const engine = {
    isStarted: false,
    isDucking: false,
    audioMode: {},
    queue: [] as ({ text: string } & Record<'onDone' | 'onStopped', () => void>)[],
  };
  const engineStart = flushPromises().then(() => (engine.isStarted = true));
  Object.assign(ExpoSpeech, {
    getAvailableVoicesAsync: () => engineStart,
    speak(text: string, options: Record<'onDone' | 'onStopped', () => void>) {
      engine.queue.push({ text, ...options });
      engine.isDucking = true;
    },
    async stop() {
      if (engine.isStarted) engine.queue.splice(0).forEach(({ onStopped }) => onStopped());
    },
  });
  Object.assign(Audio, {
    setAudioModeAsync: async (audioMode: object) => Object.assign(engine, { audioMode }),
    setIsAudioActiveAsync: async (isActive: boolean) => (engine.isDucking = isActive),
  });

  async function getQueuedTexts() {
    await flushPromises();
    return engine.queue.map(({ text }) => text);
  }
  async function finishUtterance() {
    await flushPromises();
    engine.queue.shift()!.onDone();
    await flushPromises();
  }
  return { speech: createSpeech(), engine, getQueuedTexts, finishUtterance };
}

test('a newer instruction replaces one given while the engine was starting', async () => {
  const { speech, getQueuedTexts } = createSubject();

  speech.interruptWith('In 200 metres, turn left');
  speech.interruptWith('Turn left');

  expect(await getQueuedTexts()).toEqual(['Turn left']);
});

test('enqueued text follows the current instruction', async () => {
  const { speech, getQueuedTexts } = createSubject();

  speech.interruptWith('Turn left');
  speech.enqueueText('Next stop, Cathedral');

  expect(await getQueuedTexts()).toEqual(['Turn left', 'Next stop, Cathedral']);
});

test('stopping discards the queue and restores other audio', async () => {
  const { speech, engine, getQueuedTexts } = createSubject();
  speech.enqueueText('Next stop, Cathedral');

  speech.stopSpeaking();

  expect(await getQueuedTexts()).toEqual([]);
  expect(engine.isDucking).toBe(false);
});

test('other audio stays ducked until the last utterance ends', async () => {
  const { speech, engine, finishUtterance } = createSubject();
  speech.enqueueText('Turn left');
  speech.enqueueText('Next stop, Cathedral');

  await finishUtterance();
  expect(engine.isDucking).toBe(true);
  await finishUtterance();
  expect(engine.isDucking).toBe(false);
});

test('speaks with the silent switch on and the screen locked', async () => {
  const { speech, engine, finishUtterance } = createSubject();

  speech.enqueueText('Turn left');
  await finishUtterance();

  expect(engine.audioMode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
});
