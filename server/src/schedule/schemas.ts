import { z } from 'zod';

const routeSchema = z
  .object({
    id: z.string(),
    shortName: z.string().describe('The long name when the feed gives no short one'),
    longName: z.string(),
    color: z.string().describe('#RRGGBB'),
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

const stopTimeSchema = z
  .object({
    stopId: z.string(),
    seq: z.int().describe('GTFS stop_sequence: increasing, but not always by one'),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    arrival: z.iso.datetime(),
    departure: z.iso.datetime(),
    isTimepoint: z.boolean().describe('False for an interpolated or approximate time'),
  })
  .meta({ id: 'StopTime' });
export type StopTime = z.infer<typeof stopTimeSchema>;

export const tripSchema = z
  .object({
    id: z.string().describe('URL-safe; encodes the service date, start time and GTFS trip ID'),
    routeId: z.string(),
    route: routeSchema,
    headsign: z.string(),
    serviceDate: z.iso.date(),
    blockId: z.string(),
    patternId: z.string().describe('Trips with equal values have the same shape and stops'),
    stopTimes: z.array(stopTimeSchema).min(2),
    shape: z
      .array(z.tuple([z.number(), z.number()]))
      .describe('[lat, lon] points; empty when the feed has no shape for the trip'),
  })
  .meta({ id: 'Trip' });
export type Trip = z.infer<typeof tripSchema>;

export const blockSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    serviceDate: z.iso.date(),
    kind: z
      .enum(['vehicle', 'route'])
      .describe("vehicle: a GTFS block_id. route: all of a route's trips that have none"),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    tripCount: z.int(),
  })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;

export const assignmentSchema = z
  .object({ id: z.uuid(), block: blockSchema })
  .meta({ id: 'Assignment' });
export type Assignment = z.infer<typeof assignmentSchema>;
