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
CREATE TABLE "assignments" (
	"agency_id" uuid DEFAULT nullif(current_setting('app.agency_id', true), '')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"block_id" text NOT NULL,
	"service_date" date NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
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
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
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
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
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
	"imported_at" timestamp with time zone DEFAULT now() NOT NULL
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
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_driver_fk" FOREIGN KEY ("agency_id","driver_id") REFERENCES "public"."users"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_fk" FOREIGN KEY ("agency_id","user_id") REFERENCES "public"."users"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_vehicle_type_fk" FOREIGN KEY ("agency_id","vehicle_type_id") REFERENCES "public"."vehicle_types"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicle_types" ADD CONSTRAINT "vehicle_types_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_type_fk" FOREIGN KEY ("agency_id","type_id") REFERENCES "public"."vehicle_types"("agency_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("agency_id","user_id");--> statement-breakpoint
CREATE INDEX "trips_block_index" ON "trips" USING btree ("agency_id","block_id","service_id");--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "agencies" AS PERMISSIVE FOR ALL TO public USING ("agencies"."id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "assignments" AS PERMISSIVE FOR ALL TO public USING ("assignments"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO public USING ("sessions"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "users" AS PERMISSIVE FOR ALL TO public USING ("users"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "checklist_items" AS PERMISSIVE FOR ALL TO public USING ("checklist_items"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "block_services" AS PERMISSIVE FOR ALL TO public USING ("block_services"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "calendar_exceptions" AS PERMISSIVE FOR ALL TO public USING ("calendar_exceptions"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "calendars" AS PERMISSIVE FOR ALL TO public USING ("calendars"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "feeds" AS PERMISSIVE FOR ALL TO public USING ("feeds"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "patterns" AS PERMISSIVE FOR ALL TO public USING ("patterns"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "routes" AS PERMISSIVE FOR ALL TO public USING ("routes"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "shapes" AS PERMISSIVE FOR ALL TO public USING ("shapes"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "trips" AS PERMISSIVE FOR ALL TO public USING ("trips"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "vehicle_types" AS PERMISSIVE FOR ALL TO public USING ("vehicle_types"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "agency_isolation" ON "vehicles" AS PERMISSIVE FOR ALL TO public USING ("vehicles"."agency_id" = nullif(current_setting('app.agency_id', true), '')::uuid);