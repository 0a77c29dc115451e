export type DrivingSide = 'right' | 'left';

/** Valhalla refuses a trace with more points than this. */
export const MAX_TRACE_POINT_COUNT = 20_000;
const MAX_ROUTE_DISTANCE_M = 1_000_000;

/** Configuration of `valhalla_build_tiles`. */
export function createBuilderConfig(graphDirectory: string, drivingSide: DrivingSide) {
  return {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: graphDirectory,
      // Told to use an admin database and given none, Valhalla marks every road left-hand drive.
      data_processing: { use_admin_db: drivingSide === 'left' },
    },
  };
}

/**
 * Configuration of an `Actor`. Valhalla's own generator needs Python, so the keys that an `Actor`
 * requires are listed here; values without a constant or a comment are Valhalla's defaults.
 */
export function createActorConfig(graphDirectory: string) {
  const costingLimits = {
    max_distance: MAX_ROUTE_DISTANCE_M,
    max_locations: 2,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
  };
  return {
    logging: { type: '' },
    // Each thread of libuv's pool has its own tile cache for each graph.
    mjolnir: { tile_dir: graphDirectory, max_cache_size: 100_000_000 },
    loki: {
      actions: ['locate', 'route', 'trace_route'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    // The defaults are sized for continental routes.
    thor: {
      // Seconds of cost by which the search continues after it has found a first path.
      bidirectional_astar: { threshold_delta: 60 },
      max_reserved_labels_count_astar: 200_000,
      max_reserved_labels_count_bidir_astar: 100_000,
    },
    meili: {
      mode: 'auto',
      customizable: [],
      default: {
        // A published shape is drawn less accurately than the GPS trace that Valhalla expects.
        sigma_z: 12,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        geometry: false,
        route: true,
        // High enough that noise in a shape does not pull the match into side streets.
        turn_penalty_factor: 500,
      },
      grid: { size: 500, cache_size: 100_240 },
    },
    service_limits: {
      auto: costingLimits,
      bus: costingLimits,
      pedestrian: {
        ...costingLimits,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
      },
      status: { allow_verbose: false },
      skadi: { max_shape: 750_000, min_resample: 10 },
      isochrone: {
        max_contours: 4,
        max_time_contour: 120,
        max_distance: 25_000,
        max_locations: 1,
        max_distance_contour: 200,
      },
      trace: {
        max_distance: MAX_ROUTE_DISTANCE_M,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: MAX_TRACE_POINT_COUNT,
        max_alternates: 3,
        max_alternates_shape: 100,
      },
      max_exclude_locations: 50,
      max_exclude_polygons_length: 10_000,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 2,
    },
  };
}
