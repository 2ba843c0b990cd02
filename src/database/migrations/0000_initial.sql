CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`route_id` text,
	`run_id` text,
	`type` text NOT NULL,
	`note` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `bookmarks_route_id` ON `bookmarks` (`route_id`);--> statement-breakpoint
CREATE INDEX `bookmarks_run_id` ON `bookmarks` (`run_id`);--> statement-breakpoint
CREATE TABLE `coach_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`day_key` text NOT NULL,
	`is_active` integer NOT NULL,
	`kind` text NOT NULL,
	`basis_run_id` text,
	`readiness_score` integer NOT NULL,
	`inputs` text NOT NULL,
	`plan` text NOT NULL,
	`workout` text,
	`duration_min` integer,
	`distance_m` real,
	`hr_zone` integer,
	`headline` text NOT NULL,
	`body` text NOT NULL,
	`tips` text NOT NULL,
	`achievement` text,
	`created_at` integer NOT NULL,
	`sent_to_watch` integer NOT NULL,
	FOREIGN KEY (`basis_run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `coach_messages_active_day` ON `coach_messages` (`day_key`) WHERE is_active = 1;--> statement-breakpoint
CREATE INDEX `coach_messages_day` ON `coach_messages` (`day_key`,`created_at`);--> statement-breakpoint
CREATE INDEX `coach_messages_basis_run` ON `coach_messages` (`basis_run_id`);--> statement-breakpoint
CREATE TABLE `health_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`value` real NOT NULL,
	`date` text NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `health_samples_date` ON `health_samples` (`date`);--> statement-breakpoint
CREATE TABLE `map_cells` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`map_id` text NOT NULL,
	`level` text NOT NULL,
	`row` integer NOT NULL,
	`column` integer NOT NULL,
	`geometry` blob NOT NULL,
	`way_names` text NOT NULL,
	FOREIGN KEY (`map_id`) REFERENCES `offline_maps`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `map_cells_position` ON `map_cells` (`level`,`row`,`column`);--> statement-breakpoint
CREATE INDEX `map_cells_map` ON `map_cells` (`map_id`);--> statement-breakpoint
CREATE TABLE `map_path_names` (
	`map_id` text NOT NULL,
	`name` text NOT NULL,
	`search_key` text NOT NULL,
	`way_class` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	FOREIGN KEY (`map_id`) REFERENCES `offline_maps`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `map_path_names_map` ON `map_path_names` (`map_id`);--> statement-breakpoint
CREATE TABLE `offline_maps` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`outline` text NOT NULL,
	`way_count` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_complete` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `play_queue_entries` (
	`episode_id` text PRIMARY KEY NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`episode_id`) REFERENCES `episodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `downloads` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`episode_id` text NOT NULL,
	`state` text NOT NULL,
	`failure` text,
	`received_bytes` integer NOT NULL,
	`total_bytes` integer,
	`is_mobile_data_allowed` integer NOT NULL,
	`resume_data` text,
	FOREIGN KEY (`episode_id`) REFERENCES `episodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `downloads_by_episode` ON `downloads` (`episode_id`);--> statement-breakpoint
CREATE TABLE `episodes` (
	`id` text PRIMARY KEY NOT NULL,
	`feed_id` text,
	`guid` text,
	`title` text NOT NULL,
	`search_title` text NOT NULL,
	`audio_uri` text NOT NULL,
	`local_path` text,
	`published_at` integer,
	`sequence_number` integer DEFAULT 0 NOT NULL,
	`size_bytes` integer,
	`duration_s` real,
	`position_s` real DEFAULT 0 NOT NULL,
	`is_played` integer DEFAULT false NOT NULL,
	`chapters` text NOT NULL,
	`description_html` text NOT NULL,
	FOREIGN KEY (`feed_id`) REFERENCES `podcast_feeds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `episodes_by_feed_and_date` ON `episodes` (`feed_id`,`published_at`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `downloaded_episodes_by_feed` ON `episodes` (`feed_id`) WHERE local_path IS NOT NULL;--> statement-breakpoint
CREATE TABLE `podcast_feeds` (
	`id` text PRIMARY KEY NOT NULL,
	`url` text NOT NULL,
	`title` text NOT NULL,
	`author` text,
	`description` text NOT NULL,
	`artwork_url` text,
	`artwork_path` text,
	`cached_artwork_url` text,
	`etag` text,
	`last_modified` text,
	`refreshed_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `podcast_feeds_url_unique` ON `podcast_feeds` (`url`);--> statement-breakpoint
CREATE TABLE `route_lines` (
	`route_id` text PRIMARY KEY NOT NULL,
	`points` blob NOT NULL,
	`waypoint_indexes` text,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`distance_m` real NOT NULL,
	`elevation_gain_m` real,
	`preview_line` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `turns` (
	`route_id` text NOT NULL,
	`index` integer NOT NULL,
	`point_index` integer NOT NULL,
	`direction` text NOT NULL,
	`bearing_change_deg` real NOT NULL,
	`distance_m` real NOT NULL,
	`is_turnaround` integer NOT NULL,
	PRIMARY KEY(`route_id`, `index`),
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `run_checkpoints` (
	`run_id` text PRIMARY KEY NOT NULL,
	`saved_at` integer NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`route_id` text,
	`route_name` text,
	`is_reversed` integer NOT NULL,
	`is_route_completed` integer NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`distance_m` real NOT NULL,
	`moving_time_s` integer NOT NULL,
	`elevation_gain_m` real,
	`avg_hr` integer,
	`off_route_count` integer NOT NULL,
	`step_count` integer,
	`workout` text,
	`session_type` text,
	`preview_line` text NOT NULL,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `runs_state_ended_at` ON `runs` (`state`,`ended_at`);--> statement-breakpoint
CREATE INDEX `runs_route_id` ON `runs` (`route_id`);--> statement-breakpoint
CREATE TABLE `trace_batches` (
	`id` integer PRIMARY KEY NOT NULL,
	`run_id` text NOT NULL,
	`segment_index` integer NOT NULL,
	`points` blob NOT NULL,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trace_batches_run_id` ON `trace_batches` (`run_id`);