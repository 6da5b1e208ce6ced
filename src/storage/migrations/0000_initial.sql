CREATE TABLE `audio_analyses` (
	`video_id` text PRIMARY KEY NOT NULL,
	`tempo` text,
	`waveform` blob,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `custom_sounds` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`file_uri` text NOT NULL,
	`duration_ms` integer NOT NULL,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `latency_profiles` (
	`audio_route` text PRIMARY KEY NOT NULL,
	`input_latency_ms` real NOT NULL,
	`output_latency_ms` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `loop_sections` (
	`id` text PRIMARY KEY NOT NULL,
	`video_id` text NOT NULL,
	`name` text NOT NULL,
	`loop_start_s` integer NOT NULL,
	`loop_end_s` integer NOT NULL,
	`bpm` real,
	`first_beat_ms` real NOT NULL,
	`grid_source` text NOT NULL,
	`is_grid_aligned` integer NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `loop_sections_by_range` ON `loop_sections` (`video_id`,`loop_start_s`,`loop_end_s`);--> statement-breakpoint
CREATE TABLE `note_styles` (
	`type` text PRIMARY KEY NOT NULL,
	`sound_ref` text NOT NULL,
	`volume` integer NOT NULL,
	`color` text NOT NULL,
	`shape` text NOT NULL,
	`size_pt` integer NOT NULL,
	`anim_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reference_notes` (
	`id` integer PRIMARY KEY NOT NULL,
	`video_id` text NOT NULL,
	`type` text NOT NULL,
	`video_time_ms` real NOT NULL,
	`duration_ms` real NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`is_snapped` integer NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reference_notes_by_video` ON `reference_notes` (`video_id`,`video_time_ms`);--> statement-breakpoint
CREATE TABLE `reference_ranges` (
	`id` integer PRIMARY KEY NOT NULL,
	`video_id` text NOT NULL,
	`start_ms` real NOT NULL,
	`end_ms` real NOT NULL,
	`source_take_id` text,
	`source_pass_index` integer NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_take_id`) REFERENCES `takes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reference_ranges_by_video` ON `reference_ranges` (`video_id`,`start_ms`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`overrides` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `take_passes` (
	`take_id` text NOT NULL,
	`pass_index` integer NOT NULL,
	`start_ms` real NOT NULL,
	`end_ms` real NOT NULL,
	`speed_pct` integer NOT NULL,
	PRIMARY KEY(`take_id`, `pass_index`),
	FOREIGN KEY (`take_id`) REFERENCES `takes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `takes` (
	`id` text PRIMARY KEY NOT NULL,
	`video_id` text NOT NULL,
	`take_number` integer NOT NULL,
	`is_finalized` integer NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`start_ms` real NOT NULL,
	`end_ms` real NOT NULL,
	`loop_start_s` integer,
	`loop_end_s` integer,
	`speed_pct` integer NOT NULL,
	`mirrored` integer NOT NULL,
	`bpm` real,
	`first_beat_ms` real NOT NULL,
	`subdivision` integer,
	`audio_route` text NOT NULL,
	`latency_profile` text,
	`event_count` integer NOT NULL,
	`summary` text NOT NULL,
	`has_stale_summary` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `takes_by_video` ON `takes` (`video_id`,`is_finalized`,`take_number`);--> statement-breakpoint
CREATE TABLE `tap_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`take_id` text NOT NULL,
	`pass_index` integer NOT NULL,
	`type` text NOT NULL,
	`video_time_ms` real NOT NULL,
	`duration_ms` real NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`flick_angle_deg` real,
	`has_valid_timing` integer NOT NULL,
	FOREIGN KEY (`take_id`) REFERENCES `takes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tap_events_by_take` ON `tap_events` (`take_id`,`pass_index`,`video_time_ms`);--> statement-breakpoint
CREATE TABLE `videos` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`file_uri` text NOT NULL,
	`thumb_uri` text,
	`duration_ms` integer NOT NULL,
	`width_px` integer NOT NULL,
	`height_px` integer NOT NULL,
	`imported_at` integer NOT NULL,
	`last_opened_at` integer,
	`bpm` real,
	`first_beat_ms` real NOT NULL,
	`grid_source` text NOT NULL,
	`is_grid_aligned` integer NOT NULL,
	`subdivision` integer,
	`loop_start_s` integer,
	`loop_end_s` integer,
	`loop_enabled` integer NOT NULL,
	`pre_roll_s` integer NOT NULL,
	`speed_pct` integer NOT NULL,
	`mirrored` integer NOT NULL,
	`is_metronome_enabled` integer NOT NULL,
	`speed_trainer` text NOT NULL
);
