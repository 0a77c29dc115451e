import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';

const maneuverSchema = z
  .enum([
    'depart',
    'arrive',
    'straight',
    'slight_left',
    'left',
    'sharp_left',
    'slight_right',
    'right',
    'sharp_right',
    'uturn_left',
    'uturn_right',
    'keep_left',
    'keep_right',
    'ramp_left',
    'ramp_right',
    'merge_left',
    'merge_right',
    'roundabout_counterclockwise',
    'roundabout_clockwise',
    'roundabout_exit',
    'ferry',
  ])
  .meta({ id: 'Maneuver' });
export type Maneuver = z.infer<typeof maneuverSchema>;

const laneDirectionSchema = z
  .enum([
    'straight',
    'slight_left',
    'left',
    'sharp_left',
    'slight_right',
    'right',
    'sharp_right',
    'uturn',
  ])
  .meta({ id: 'LaneDirection' });
export type LaneDirection = z.infer<typeof laneDirectionSchema>;

const laneSchema = z
  .object({
    directions: z.array(laneDirectionSchema),
    isActive: z.boolean().describe("The lane permits the step's maneuver"),
  })
  .meta({ id: 'Lane' });
export type Lane = z.infer<typeof laneSchema>;

const stepSchema = z
  .object({
    instruction: z.string(),
    spokenText: z.string().describe('The instruction for speech, with no distance or final period'),
    distanceM: z.number().describe('From this maneuver to the next'),
    lat: z.number(),
    lon: z.number(),
    geometryIndex: z.int().describe('Index in geometry of the vertex at which the maneuver is'),
    maneuver: maneuverSchema,
    street: z.string().nullable(),
    roundaboutExit: z.int().nullable(),
    roundaboutTurnDegrees: z
      .number()
      .nullable()
      .describe('Exit direction relative to the entry, from -180 to 180; right is positive'),
    lanes: z.array(laneSchema).describe('Lanes of the approach, from left to right'),
    speedLimitKph: z.number().nullable().describe('The limit just after the maneuver'),
  })
  .meta({ id: 'Step' });
export type Step = z.infer<typeof stepSchema>;

const speedLimitSchema = z
  .object({ geometryIndex: z.int(), speedLimitKph: z.number().nullable() })
  .meta({ id: 'SpeedLimit', description: 'Holds from geometryIndex up to the next entry' });
export type SpeedLimit = z.infer<typeof speedLimitSchema>;

const directionsFields = {
  steps: z.array(stepSchema),
  geometry: z.array(z.tuple([z.number(), z.number()])).describe('[lat, lon] pairs'),
  speedLimits: z.array(speedLimitSchema),
};

export const directionsSchema = z.object(directionsFields).meta({ id: 'Directions' });
export type Directions = z.infer<typeof directionsSchema>;

export const guidanceSchema = z
  .object({
    ...directionsFields,
    unmatchedLengthM: z
      .number()
      .describe('Length that follows the shape because no street matched'),
  })
  .meta({ id: 'Guidance' });
export type Guidance = z.infer<typeof guidanceSchema>;

const pointParameterSchema = z
  .string()
  .regex(/^[^,\s]+, ?[^,\s]+$/, 'Must be LAT,LON')
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([latitudeSchema, longitudeSchema]));

const headingParameterSchema = z.coerce.number().min(0).max(360).optional();

export const routeQuerySchema = z.object({
  from: pointParameterSchema.describe('LAT,LON'),
  to: pointParameterSchema.describe('LAT,LON'),
  heading: headingParameterSchema.describe('Direction of travel at from, in degrees from north'),
  toHeading: headingParameterSchema.describe('Direction in which to arrive, in degrees from north'),
  vehicleType: idSchema
    .optional()
    .describe("Default: the type of the caller's shift vehicle, or else the agency's largest"),
});

export const baseMapSchema = z
  .object({
    type: z.literal('FeatureCollection'),
    features: z.array(
      z.object({
        type: z.literal('Feature'),
        properties: z.object({
          kind: z.enum(['road', 'rail', 'waterway', 'water', 'park', 'building']),
          roadClass: z.enum(['motorway', 'major', 'minor', 'service']).optional(),
          name: z.string().optional(),
        }),
        geometry: z.object({
          type: z.enum(['LineString', 'Polygon']),
          coordinates: z.array(z.unknown()),
        }),
      }),
    ),
  })
  .meta({ id: 'BaseMap', description: 'GeoJSON' });
export type BaseMap = z.infer<typeof baseMapSchema>;
export type FeatureProperties = BaseMap['features'][number]['properties'];
