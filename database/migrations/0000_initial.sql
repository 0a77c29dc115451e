CREATE TABLE `alerts` (
	`driver_id` text PRIMARY KEY NOT NULL,
	`alert` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cached_patterns` (
	`driver_id` text NOT NULL,
	`id` text NOT NULL,
	`shape` text NOT NULL,
	`guidance` text,
	PRIMARY KEY(`driver_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `cached_trips` (
	`driver_id` text NOT NULL,
	`id` text NOT NULL,
	`block_id` text NOT NULL,
	`service_date` text NOT NULL,
	`pattern_id` text NOT NULL,
	`trip` text NOT NULL,
	PRIMARY KEY(`driver_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `count_events` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_run_id` text NOT NULL,
	`stop_id` text,
	`seq` integer,
	`kind` text NOT NULL,
	`fare_code` text,
	`delta` integer NOT NULL,
	`recorded_at` text NOT NULL,
	FOREIGN KEY (`trip_run_id`) REFERENCES `trip_runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `count_events_by_run` ON `count_events` (`trip_run_id`);--> statement-breakpoint
CREATE TABLE `incident_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`draft` text NOT NULL,
	`is_submitted` integer NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `inspection_drafts` (
	`shift_id` text NOT NULL,
	`kind` text NOT NULL,
	`draft` text NOT NULL,
	PRIMARY KEY(`shift_id`, `kind`),
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`record` text NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`direction` text NOT NULL,
	`body` text NOT NULL,
	`sent_at` text NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`driver_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`item_id` text,
	`type` text NOT NULL,
	`record` text NOT NULL,
	`is_deferred` integer DEFAULT false NOT NULL,
	`rejection_reason` text,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE INDEX `outbox_by_driver` ON `outbox` (`driver_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_type` ON `outbox` (`driver_id`,`type`,`rejection_reason`,`item_id`);--> statement-breakpoint
CREATE TABLE `photo_files` (
	`file_name` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `position_samples` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`driver_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`id` text NOT NULL,
	`trip_run_id` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`speed_mps` real,
	`bearing` real,
	`accuracy_m` real NOT NULL,
	`is_inaccurate` integer NOT NULL,
	`recorded_at` text NOT NULL,
	`rejection_reason` text,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE INDEX `position_samples_by_driver` ON `position_samples` (`driver_id`,`rejection_reason`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`driver_id` text NOT NULL,
	`vehicle` text NOT NULL,
	`block` text,
	`started_at` text NOT NULL,
	`ended_at` text,
	`status` text NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stop_events` (
	`id` text NOT NULL,
	`trip_run_id` text NOT NULL,
	`seq` integer NOT NULL,
	`stop_id` text NOT NULL,
	`scheduled_departure_at` text NOT NULL,
	`arrived_at` text,
	`departed_at` text,
	`revision` integer NOT NULL,
	PRIMARY KEY(`trip_run_id`, `seq`),
	FOREIGN KEY (`trip_run_id`) REFERENCES `trip_runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tracker_states` (
	`trip_run_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`trip_run_id`) REFERENCES `trip_runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_run_plans` (
	`trip_run_id` text PRIMARY KEY NOT NULL,
	`trip` text NOT NULL,
	`guidance` text,
	FOREIGN KEY (`trip_run_id`) REFERENCES `trip_runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`trip_id` text,
	`route_short_name` text,
	`headsign` text,
	`started_at` text NOT NULL,
	`ended_at` text,
	`status` text NOT NULL,
	`revision` integer NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vehicle_locks` (
	`vehicle_id` text PRIMARY KEY NOT NULL,
	`agency_id` text NOT NULL,
	`inspection_id` text,
	`defects` text NOT NULL
);
