import { formatCount } from '@/utils/text';
import { METERS_PER_FOOT, METERS_PER_MILE, roundToStep, type Units } from '@/utils/units';

import type { CourseProgress } from './course';

export const REJOINED_PHRASE = 'Back on route.';
export const ROUTING_UNAVAILABLE_PHRASE = 'Off route. Directions are unavailable.';

const QUARTER_MILE_PHRASES = ['a quarter mile', 'half a mile', 'three quarters of a mile'];

export function formatSpokenDistance(distanceM: number, units: Units): string {
  if (units === 'metric') {
    const roundedM = Math.max(50, roundToStep(distanceM, distanceM < 500 ? 50 : 100));
    return roundedM < 1000
      ? formatCount(roundedM, 'meter')
      : formatCount(roundToStep(distanceM / 1000, 0.5), 'kilometer');
  }
  const feet = Math.max(100, roundToStep(distanceM / METERS_PER_FOOT, 100));
  if (feet <= 1000) return `${feet} feet`;
  const miles = distanceM / METERS_PER_MILE;
  return (
    QUARTER_MILE_PHRASES[Math.round(miles * 4) - 1] ?? formatCount(roundToStep(miles, 0.5), 'mile')
  );
}

function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export function formatAdvancePhrase(progress: CourseProgress, units: Units): string {
  const distance = formatSpokenDistance(progress.distanceToStepM, units);
  return `In ${distance}, ${lowercaseFirstLetter(progress.step.spokenText)}.`;
}

export function formatManeuverPhrase({ step, followingStep }: CourseProgress): string {
  if (step.maneuver === 'arrive') return `Arriving at ${step.street}.`;
  return followingStep
    ? `${step.spokenText}, then ${lowercaseFirstLetter(followingStep.spokenText)}.`
    : `${step.spokenText}.`;
}

export function formatNextStopPhrase(stopName: string, isLastStop: boolean): string {
  return `${isLastStop ? 'Last' : 'Next'} stop: ${stopName}.`;
}

export function formatReroutePhrase(stopName: string): string {
  return `Rerouting to ${stopName}.`;
}

/** Stop names carry marks such as "*ON REQUEST*", which a speech engine reads out by name. */
export function removeUnspokenSymbols(phrase: string): string {
  return phrase.replace(/[*_~|]/g, '').replace(/\.{2,}/g, '.');
}
