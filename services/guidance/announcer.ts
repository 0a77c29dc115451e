import type { Step } from '@/api/types';
import type { Fix } from '@/services/tracking';
import type { Units } from '@/utils/units';

import type { CourseProgress } from './course';
import { formatAdvancePhrase, formatManeuverPhrase, removeUnspokenSymbols } from './phrases';
import type { Speech } from './speech';

export interface VoiceDependencies {
  speech: Speech;
  getUnits(): Units;
  isVoiceEnabled(): boolean;
}

interface Cue {
  /** The cue is due this long before the maneuver, and no nearer than `minDistanceM`. */
  leadS: number;
  minDistanceM: number;
}

const PREPARE_CUE: Cue = { leadS: 45, minDistanceM: 400 };
const APPROACH_CUE: Cue = { leadS: 16, minDistanceM: 120 };
const NOW_CUE: Cue = { leadS: 5, minDistanceM: 25 };
const CUES = [PREPARE_CUE, APPROACH_CUE, NOW_CUE];

const ASSUMED_SPEED_MPS = 10;
/** A standing vehicle may pull away while a phrase is being said. */
const MIN_PLANNING_SPEED_MPS = 5;
/** The speech engine reports no progress, so a phrase's duration is estimated from its length. */
const SPEECH_MS_PER_CHARACTER = 70;
/** An advance cue is dropped if the next cue would follow it sooner than this. */
const MIN_CUE_INTERVAL_S = 7;
/** Acceleration makes the approach cue due right after the prepare cue. */
const MIN_ADVANCE_CUE_SPACING_MS = 15_000;

export type Announcer = ReturnType<typeof createAnnouncer>;

/** Decides when each phrase is said. Time comes from the fixes. A muted phrase counts as said. */
export function createAnnouncer({ speech, getUnits, isVoiceEnabled }: VoiceDependencies) {
  /** Per step, the last cue said, by its index in `CUES`. */
  const saidCues = new WeakMap<Step, { index: number; atMs: number }>();
  let utterance = { startMs: 0, endMs: 0, isManeuver: false };

  function isSpeaking(nowMs: number): boolean {
    return nowMs >= utterance.startMs && nowMs < utterance.endMs;
  }

  function sayPhrase(
    text: string,
    nowMs: number,
    mode: 'interrupt' | 'enqueue',
    isManeuver = false,
  ) {
    const beginMs = mode === 'enqueue' && isSpeaking(nowMs) ? utterance.endMs : nowMs;
    utterance = { startMs: nowMs, endMs: beginMs + estimateDurationMs(text), isManeuver };
    if (!isVoiceEnabled()) return;
    const spokenText = removeUnspokenSymbols(text);
    if (mode === 'interrupt') speech.interruptWith(spokenText);
    else speech.enqueueText(spokenText);
  }

  /** Says the most urgent cue that is due for the upcoming step, unless it has been said. */
  function announceStep(progress: CourseProgress, fix: Fix): void {
    const { step, distanceToStepM } = progress;
    const nowMs = fix.timestampMs;
    const cueIndex = CUES.filter((cue) => distanceToStepM <= getCueDistanceM(cue, fix)).length - 1;
    const saidCue = saidCues.get(step);
    if (cueIndex <= (saidCue?.index ?? -1)) return;

    const nextCue = CUES[cueIndex + 1];
    if (nextCue) {
      const isTooLate = getSecondsToCue(nextCue, progress, fix) < MIN_CUE_INTERVAL_S;
      const isTooSoon = saidCue && Math.abs(nowMs - saidCue.atMs) < MIN_ADVANCE_CUE_SPACING_MS;
      if (isTooLate || isTooSoon || isSpeaking(nowMs) || !hasAdvanceCue(step, cueIndex)) return;
      sayPhrase(formatAdvancePhrase(progress, getUnits()), nowMs, 'enqueue');
    } else {
      const mode = isSpeaking(nowMs) && utterance.isManeuver ? 'enqueue' : 'interrupt';
      sayPhrase(formatManeuverPhrase(progress), nowMs, mode, true);
    }
    saidCues.set(step, { index: cueIndex, atMs: nowMs });
  }

  /** Says `text` only if it would delay no turn. Returns whether it did. */
  function announceWhenQuiet(text: string, progress: CourseProgress | null, fix: Fix): boolean {
    if (isSpeaking(fix.timestampMs)) return false;
    const isTurnImminent =
      progress !== null &&
      saidCues.get(progress.step)?.index !== CUES.indexOf(NOW_CUE) &&
      getSecondsToCue(NOW_CUE, progress, fix) * 1000 < estimateDurationMs(text);
    if (isTurnImminent) return false;
    sayPhrase(text, fix.timestampMs, 'enqueue');
    return true;
  }

  return {
    announceStep,
    announceWhenQuiet,
    /** For a change of course, which makes any instruction in progress wrong. */
    announceNow: (text: string, fix: Fix) => sayPhrase(text, fix.timestampMs, 'interrupt'),
    /** Lets the cues of `steps` be said again, for a vehicle that drives them a second time. */
    forgetSteps: (steps: Step[]) => steps.forEach((step) => saidCues.delete(step)),
  };
}

/** The roundabout's own cues have named its exit, and the next-stop phrase has named the stop. */
function hasAdvanceCue({ maneuver }: Step, cueIndex: number): boolean {
  if (maneuver === 'arrive') return CUES[cueIndex] === APPROACH_CUE;
  return maneuver !== 'roundabout_exit';
}

function estimateDurationMs(text: string): number {
  return text.length * SPEECH_MS_PER_CHARACTER;
}

function getCueDistanceM(cue: Cue, fix: Fix): number {
  return Math.max(cue.minDistanceM, cue.leadS * (fix.speedMps ?? ASSUMED_SPEED_MPS));
}

function getSecondsToCue(cue: Cue, progress: CourseProgress, fix: Fix): number {
  const speedMps = Math.max(MIN_PLANNING_SPEED_MPS, fix.speedMps ?? ASSUMED_SPEED_MPS);
  return (progress.distanceToStepM - getCueDistanceM(cue, fix)) / speedMps;
}
