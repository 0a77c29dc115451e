CREATE SCHEMA "internal";
--> statement-breakpoint
CREATE TABLE "agencies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"units" text NOT NULL,
	"dispatch_phone" text,
	"fare_types" jsonb NOT NULL,
	CONSTRAINT "agencies_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "agencies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alerts" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"trip_run_id" uuid,
	"lat" double precision,
	"lon" double precision,
	"accuracy_m" double precision,
	"position_at" timestamp with time zone,
	"raised_at" timestamp with time zone NOT NULL,
	"cancelled_at" timestamp with time zone,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"acknowledged_at" timestamp with time zone,
	"resolved_at" timestamp with time zone,
	CONSTRAINT "alerts_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "assignments" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"block_id" text NOT NULL,
	"service_date" date NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "assignments_agency_id_id_pk" PRIMARY KEY("agency_id","id"),
	CONSTRAINT "assignments_unique" UNIQUE("agency_id","driver_id","service_date","block_id")
);
--> statement-breakpoint
ALTER TABLE "assignments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "internal"."login_attempts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"revoked_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"employee_id" varchar(64) NOT NULL,
	"normalized_employee_id" text NOT NULL,
	"display_name" varchar(200) NOT NULL,
	"role" text NOT NULL,
	"password_hash" text NOT NULL,
	"must_set_password" boolean DEFAULT true NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "users_agency_id_id_pk" PRIMARY KEY("agency_id","id"),
	CONSTRAINT "users_employee_id_unique" UNIQUE("normalized_employee_id","agency_id")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_type_id" uuid NOT NULL,
	"label" varchar(300) NOT NULL,
	"critical" boolean NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "checklist_items_agency_id_id_pk" PRIMARY KEY("agency_id","id"),
	CONSTRAINT "checklist_items_label_unique" UNIQUE("agency_id","vehicle_type_id","label")
);
--> statement-breakpoint
ALTER TABLE "checklist_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incidents" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"type" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"description" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "incidents_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "incidents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "inspections" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"odometer" integer NOT NULL,
	"energy_pct" integer NOT NULL,
	"results" jsonb NOT NULL,
	"passed" boolean NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"effective_at" timestamp with time zone NOT NULL,
	CONSTRAINT "inspections_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "inspections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"read_at" timestamp with time zone,
	"cursor" integer NOT NULL,
	CONSTRAINT "messages_agency_id_id_pk" PRIMARY KEY("agency_id","id"),
	CONSTRAINT "messages_cursor_unique" UNIQUE("agency_id","driver_id","cursor")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "photos_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "live_positions" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"trip_run_id" uuid,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"speed_mps" double precision,
	"bearing" double precision,
	"accuracy_m" double precision NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"position_at" timestamp with time zone NOT NULL,
	"clock_offset_s" double precision NOT NULL,
	CONSTRAINT "live_positions_agency_id_shift_id_pk" PRIMARY KEY("agency_id","shift_id")
);
--> statement-breakpoint
ALTER TABLE "live_positions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "positions" (
	"id" uuid NOT NULL,
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"trip_run_id" uuid,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"speed_mps" double precision,
	"bearing" double precision,
	"accuracy_m" double precision NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "positions_agency_id_shift_id_id_pk" PRIMARY KEY("agency_id","shift_id","id")
);
--> statement-breakpoint
ALTER TABLE "positions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "block_services" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"block_id" text NOT NULL,
	"service_id" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"start_s" integer NOT NULL,
	"end_s" integer NOT NULL,
	"trip_count" integer NOT NULL,
	CONSTRAINT "block_services_agency_id_block_id_service_id_pk" PRIMARY KEY("agency_id","block_id","service_id")
);
--> statement-breakpoint
ALTER TABLE "block_services" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "calendar_exceptions" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"date" date NOT NULL,
	"service_id" text NOT NULL,
	"is_added" boolean NOT NULL,
	CONSTRAINT "calendar_exceptions_agency_id_date_service_id_pk" PRIMARY KEY("agency_id","date","service_id")
);
--> statement-breakpoint
ALTER TABLE "calendar_exceptions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "calendars" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"service_id" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"weekdays" integer[] NOT NULL,
	CONSTRAINT "calendars_agency_id_service_id_pk" PRIMARY KEY("agency_id","service_id")
);
--> statement-breakpoint
ALTER TABLE "calendars" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "feeds" (
	"agency_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"timezone" text NOT NULL,
	"imported_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "feeds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "patterns" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" text NOT NULL,
	"shape_id" text,
	"stops" json NOT NULL,
	CONSTRAINT "patterns_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "patterns" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "routes" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" text NOT NULL,
	"short_name" text NOT NULL,
	"long_name" text NOT NULL,
	"color" text NOT NULL,
	CONSTRAINT "routes_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "routes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shapes" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" text NOT NULL,
	"points" json NOT NULL,
	CONSTRAINT "shapes_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "shapes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "trips" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"gtfs_trip_id" text NOT NULL,
	"start_s" integer NOT NULL,
	"end_s" integer NOT NULL,
	"service_id" text NOT NULL,
	"block_id" text NOT NULL,
	"route_id" text NOT NULL,
	"headsign" text NOT NULL,
	"pattern_id" text NOT NULL,
	"stop_times" json NOT NULL,
	CONSTRAINT "trips_agency_id_gtfs_trip_id_start_s_pk" PRIMARY KEY("agency_id","gtfs_trip_id","start_s")
);
--> statement-breakpoint
ALTER TABLE "trips" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shifts" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"block_id" text,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"status" text NOT NULL,
	"revision" integer NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "shifts_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "shifts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "count_events" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"trip_run_id" uuid NOT NULL,
	"stop_id" text,
	"seq" integer,
	"kind" text NOT NULL,
	"fare_code" text,
	"delta" integer NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "count_events_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "count_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stop_events" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"trip_run_id" uuid NOT NULL,
	"stop_id" text NOT NULL,
	"seq" integer NOT NULL,
	"scheduled_departure_at" timestamp with time zone NOT NULL,
	"arrived_at" timestamp with time zone,
	"departed_at" timestamp with time zone,
	"revision" integer NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "stop_events_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "stop_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "trip_runs" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"trip_id" text,
	"route_short_name" text,
	"headsign" text,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"status" text NOT NULL,
	"revision" integer NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"net_boarding_count" integer DEFAULT 0 NOT NULL,
	"deviation_s" double precision,
	CONSTRAINT "trip_runs_agency_id_id_pk" PRIMARY KEY("agency_id","id")
);
--> statement-breakpoint
ALTER TABLE "trip_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vehicle_types" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"energy_kind" text NOT NULL,
	"height_m" double precision NOT NULL,
	"width_m" double precision NOT NULL,
	"length_m" double precision NOT NULL,
	"weight_t" double precision NOT NULL,
	CONSTRAINT "vehicle_types_agency_id_id_pk" PRIMARY KEY("agency_id","id"),
	CONSTRAINT "vehicle_types_name_unique" UNIQUE("agency_id","name")
);
--> statement-breakpoint
ALTER TABLE "vehicle_types" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vehicles" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"fleet_number" varchar(64) NOT NULL,
	"type_id" uuid NOT NULL,
	"status" text DEFAULT 'in_service' NOT NULL,
	CONSTRAINT "vehicles_agency_id_id_pk" PRIMARY KEY("agency_id","id"),
	CONSTRAINT "vehicles_fleet_number_unique" UNIQUE("agency_id","fleet_number")
);
--> statement-breakpoint
ALTER TABLE "vehicles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_shift_fk" FOREIGN KEY ("agency_id","shift_id") REFERENCES "public"."shifts"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_driver_fk" FOREIGN KEY ("agency_id","driver_id") REFERENCES "public"."users"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_fk" FOREIGN KEY ("agency_id","user_id") REFERENCES "public"."users"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_vehicle_type_fk" FOREIGN KEY ("agency_id","vehicle_type_id") REFERENCES "public"."vehicle_types"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_shift_fk" FOREIGN KEY ("agency_id","shift_id") REFERENCES "public"."shifts"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_shift_fk" FOREIGN KEY ("agency_id","shift_id") REFERENCES "public"."shifts"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_vehicle_fk" FOREIGN KEY ("agency_id","vehicle_id") REFERENCES "public"."vehicles"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_shift_fk" FOREIGN KEY ("agency_id","shift_id") REFERENCES "public"."shifts"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_driver_fk" FOREIGN KEY ("agency_id","driver_id") REFERENCES "public"."users"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_shift_fk" FOREIGN KEY ("agency_id","shift_id") REFERENCES "public"."shifts"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_driver_fk" FOREIGN KEY ("agency_id","driver_id") REFERENCES "public"."users"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_vehicle_fk" FOREIGN KEY ("agency_id","vehicle_id") REFERENCES "public"."vehicles"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_events" ADD CONSTRAINT "count_events_trip_run_fk" FOREIGN KEY ("agency_id","trip_run_id") REFERENCES "public"."trip_runs"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_events" ADD CONSTRAINT "stop_events_trip_run_fk" FOREIGN KEY ("agency_id","trip_run_id") REFERENCES "public"."trip_runs"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_runs" ADD CONSTRAINT "trip_runs_shift_fk" FOREIGN KEY ("agency_id","shift_id") REFERENCES "public"."shifts"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicle_types" ADD CONSTRAINT "vehicle_types_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_type_fk" FOREIGN KEY ("agency_id","type_id") REFERENCES "public"."vehicle_types"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_shift_index" ON "alerts" USING btree ("agency_id","shift_id");--> statement-breakpoint
CREATE INDEX "alerts_received_index" ON "alerts" USING btree ("agency_id","received_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("agency_id","user_id");--> statement-breakpoint
CREATE INDEX "incidents_shift_index" ON "incidents" USING btree ("agency_id","shift_id");--> statement-breakpoint
CREATE INDEX "incidents_received_index" ON "incidents" USING btree ("agency_id","received_at");--> statement-breakpoint
CREATE INDEX "inspections_shift_index" ON "inspections" USING btree ("agency_id","shift_id");--> statement-breakpoint
CREATE INDEX "inspections_vehicle_index" ON "inspections" USING btree ("agency_id","vehicle_id","effective_at");--> statement-breakpoint
CREATE INDEX "inspections_received_index" ON "inspections" USING btree ("agency_id","received_at");--> statement-breakpoint
CREATE INDEX "messages_shift_index" ON "messages" USING btree ("agency_id","shift_id");--> statement-breakpoint
CREATE INDEX "messages_received_index" ON "messages" USING btree ("agency_id","received_at");--> statement-breakpoint
CREATE INDEX "positions_received_index" ON "positions" USING brin ("received_at");--> statement-breakpoint
CREATE INDEX "trips_block_index" ON "trips" USING btree ("agency_id","block_id","service_id");--> statement-breakpoint
CREATE INDEX "shifts_received_index" ON "shifts" USING btree ("agency_id","received_at");--> statement-breakpoint
CREATE INDEX "shifts_driver_index" ON "shifts" USING btree ("agency_id","driver_id","received_at");--> statement-breakpoint
CREATE INDEX "shifts_open_index" ON "shifts" USING btree ("agency_id","vehicle_id") WHERE status <> 'ended' and closed_at is null;--> statement-breakpoint
CREATE INDEX "count_events_trip_run_index" ON "count_events" USING btree ("agency_id","trip_run_id");--> statement-breakpoint
CREATE INDEX "stop_events_trip_run_index" ON "stop_events" USING btree ("agency_id","trip_run_id","seq");--> statement-breakpoint
CREATE INDEX "trip_runs_shift_index" ON "trip_runs" USING btree ("agency_id","shift_id","received_at");--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "agencies" AS PERMISSIVE FOR ALL TO public USING ("agencies"."id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "alerts" AS PERMISSIVE FOR ALL TO public USING ("alerts"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "assignments" AS PERMISSIVE FOR ALL TO public USING ("assignments"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO public USING ("sessions"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "users" AS PERMISSIVE FOR ALL TO public USING ("users"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "checklist_items" AS PERMISSIVE FOR ALL TO public USING ("checklist_items"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "incidents" AS PERMISSIVE FOR ALL TO public USING ("incidents"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "inspections" AS PERMISSIVE FOR ALL TO public USING ("inspections"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "messages" AS PERMISSIVE FOR ALL TO public USING ("messages"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "photos" AS PERMISSIVE FOR ALL TO public USING ("photos"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "live_positions" AS PERMISSIVE FOR ALL TO public USING ("live_positions"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "positions" AS PERMISSIVE FOR ALL TO public USING ("positions"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "block_services" AS PERMISSIVE FOR ALL TO public USING ("block_services"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "calendar_exceptions" AS PERMISSIVE FOR ALL TO public USING ("calendar_exceptions"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "calendars" AS PERMISSIVE FOR ALL TO public USING ("calendars"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "feeds" AS PERMISSIVE FOR ALL TO public USING ("feeds"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "patterns" AS PERMISSIVE FOR ALL TO public USING ("patterns"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "routes" AS PERMISSIVE FOR ALL TO public USING ("routes"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "shapes" AS PERMISSIVE FOR ALL TO public USING ("shapes"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "trips" AS PERMISSIVE FOR ALL TO public USING ("trips"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "shifts" AS PERMISSIVE FOR ALL TO public USING ("shifts"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "count_events" AS PERMISSIVE FOR ALL TO public USING ("count_events"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "stop_events" AS PERMISSIVE FOR ALL TO public USING ("stop_events"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "trip_runs" AS PERMISSIVE FOR ALL TO public USING ("trip_runs"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "vehicle_types" AS PERMISSIVE FOR ALL TO public USING ("vehicle_types"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "vehicles" AS PERMISSIVE FOR ALL TO public USING ("vehicles"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);