import type { AppDependencies } from '@/context/platform';

import { recordOutput, type DeviceStore } from '../device/deviceStore';

type Outputs = Pick<AppDependencies, 'speech' | 'haptics' | 'systemLinks' | 'screenWakeLock'>;

/** Records what a phone would say, vibrate or open, for the panel and for tests. */
export function createSimulatedOutputs(store: DeviceStore): Outputs {
  function enqueueText(text: string): void {
    recordOutput(store, 'speech', text);
    if (store.getState().isSpeakerOn) speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  }

  function stopSpeaking(): void {
    if (store.getState().isSpeakerOn) speechSynthesis.cancel();
  }

  return {
    speech: {
      enqueueText,
      stopSpeaking,
      interruptWith(text) {
        stopSpeaking();
        enqueueText(text);
      },
    },
    haptics: {
      playTick: () => recordOutput(store, 'haptic', 'Tick'),
      playSuccess: () => recordOutput(store, 'haptic', 'Success'),
      playWarning: () => recordOutput(store, 'haptic', 'Warning'),
    },
    systemLinks: {
      openAppSettings: async () => recordOutput(store, 'link', 'App settings'),
      openLocationSettings: async () => recordOutput(store, 'link', 'Location settings'),
      dialPhone: async (phoneNumber) => recordOutput(store, 'link', `Call ${phoneNumber}`),
    },
    screenWakeLock: { acquire: () => () => {} },
  };
}
