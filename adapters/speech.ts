import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '@/services/guidance/speech';

const LANGUAGE = 'en';

export function createSpeech(): Speech {
  const commandMutex = new Mutex();
  let isPrepared = false;
  let lastUtteranceId = 0;

  function runInOrder(command: () => Promise<void>): void {
    commandMutex.runExclusive(command).catch((error) => console.warn('Speech failed:', error));
  }

  async function speakText(text: string): Promise<void> {
    if (!isPrepared) {
      await prepareAudio();
      isPrepared = true;
    }
    lastUtteranceId += 1;
    const utteranceId = lastUtteranceId;
    // iOS keeps other audio ducked until the session is deactivated.
    const releaseAudio = () =>
      runInOrder(async () => {
        if (utteranceId === lastUtteranceId) await setIsAudioActiveAsync(false);
      });
    ExpoSpeech.speak(text, { language: LANGUAGE, onDone: releaseAudio, onStopped: releaseAudio });
  }

  return {
    interruptWith(text) {
      runInOrder(ExpoSpeech.stop);
      runInOrder(() => speakText(text));
    },
    enqueueText: (text) => runInOrder(() => speakText(text)),
    stopSpeaking: () => runInOrder(ExpoSpeech.stop),
  };
}

async function prepareAudio(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  // This resolves once Android's engine has started. Before that, `stop` discards no utterance.
  // It rejects if the engine cannot list its voices, although that engine can still speak.
  await ExpoSpeech.getAvailableVoicesAsync().catch(() => {});
}
