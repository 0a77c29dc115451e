import type { Actor } from '@valhallajs/valhallajs';
import { createActorConfig } from './config.js';
import { createRoadGraph, type RoadGraph } from './roadGraph.js';

export interface RoutingEngine {
  openGraph(graphDirectory: string): RoadGraph;
}

/**
 * Valhalla's threads cache their state by an Actor's memory address, so an Actor that reuses the
 * address of a garbage-collected one reads the wrong graph. Every Actor therefore lives as long
 * as the process, whichever server created it.
 */
const actorsByGraphDirectory = new Map<string, Actor>();

/** Rejects where the optional package is not installed or has no build for this platform. */
export async function loadRoutingEngine(): Promise<RoutingEngine> {
  const valhalla = await import('@valhallajs/valhallajs');
  return {
    openGraph(graphDirectory) {
      const actor =
        actorsByGraphDirectory.get(graphDirectory) ??
        new valhalla.Actor(createActorConfig(graphDirectory));
      actorsByGraphDirectory.set(graphDirectory, actor);
      return createRoadGraph(actor);
    },
  };
}
