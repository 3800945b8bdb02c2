CREATE TABLE `crews` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`operation_id` text NOT NULL,
	`operation_name` text NOT NULL,
	`unit` text NOT NULL,
	`currency` text NOT NULL,
	`revenue_rate` integer NOT NULL,
	`shift_hours` integer NOT NULL,
	`profit_target` integer,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`plan_changed_at` text NOT NULL,
	CONSTRAINT "crews_ranges" CHECK(length("crews"."name") between 1 and 60 and "crews"."revenue_rate" > 0 and "crews"."shift_hours" between 100 and 2400 and "crews"."archived" between 0 and 1)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `crews_unique_name` ON `crews` (`name_key`);--> statement-breakpoint
CREATE UNIQUE INDEX `crews_denomination` ON `crews` (`id`,`unit`,`currency`);--> statement-breakpoint
CREATE TABLE `day_snapshots` (
	`day_id` text PRIMARY KEY NOT NULL,
	`snapshot` text NOT NULL,
	FOREIGN KEY (`day_id`) REFERENCES `days`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `days` (
	`id` text PRIMARY KEY NOT NULL,
	`crew_id` text NOT NULL,
	`date` text NOT NULL,
	`operation_name` text NOT NULL,
	`unit` text NOT NULL,
	`currency` text NOT NULL,
	`production` integer NOT NULL,
	`hours_worked` integer NOT NULL,
	`revenue` integer NOT NULL,
	`other_income` integer NOT NULL,
	`fixed_cost` integer NOT NULL,
	`variable_cost` integer NOT NULL,
	`total_cost` integer NOT NULL,
	`profit` integer NOT NULL,
	`plant_cost` integer NOT NULL,
	`labour_cost` integer NOT NULL,
	`material_cost` integer NOT NULL,
	`subcontractor_cost` integer NOT NULL,
	`break_even_units` text,
	`target_per_hour` text,
	`met_target` integer,
	`lost_time_hours` integer NOT NULL,
	`lost_time_cost` integer NOT NULL,
	`lost_reason` text,
	`is_no_work` integer NOT NULL,
	`is_incomplete` integer NOT NULL,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`crew_id`,`unit`,`currency`) REFERENCES `crews`(`id`,`unit`,`currency`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "days_ranges" CHECK("days"."date" is date("days"."date", '+0 days') and "days"."production" >= 0 and length("days"."note") <= 500 and "days"."hours_worked" between 0 and 2400 and "days"."revenue" between 0 and 99999999999999 and "days"."total_cost" between 0 and 99999999999999 and "days"."met_target" between 0 and 1 and "days"."is_no_work" between 0 and 1 and "days"."is_incomplete" between 0 and 1 and "days"."lost_reason" in ('weather', 'breakdown', 'materials', 'access', 'instruction', 'other')),
	CONSTRAINT "days_add_up" CHECK("days"."total_cost" = "days"."fixed_cost" + "days"."variable_cost" and "days"."total_cost" = "days"."plant_cost" + "days"."labour_cost" + "days"."material_cost" + "days"."subcontractor_cost" and "days"."profit" = "days"."revenue" - "days"."total_cost"),
	CONSTRAINT "days_lost_time_has_reason" CHECK(("days"."lost_time_hours" = 0) = ("days"."lost_reason" is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `days_one_per_crew_and_date` ON `days` (`crew_id`,`date`);--> statement-breakpoint
CREATE INDEX `days_sum_by_crew` ON `days` (`crew_id`,`date`,`is_incomplete`,`met_target`,`production`,`hours_worked`,`revenue`,`other_income`,`total_cost`,`plant_cost`,`labour_cost`,`material_cost`,`subcontractor_cost`);--> statement-breakpoint
CREATE INDEX `days_sum_by_date` ON `days` (`date`,`currency`,`crew_id`,`is_incomplete`,`revenue`,`total_cost`);--> statement-breakpoint
CREATE INDEX `days_sum_lost_time` ON `days` (`date`,`currency`,`crew_id`,`lost_reason`,`lost_time_hours`,`lost_time_cost`) WHERE lost_reason is not null;--> statement-breakpoint
CREATE INDEX `days_noted` ON `days` (`date`,`crew_id`) WHERE note <> '';--> statement-breakpoint
CREATE INDEX `days_incomplete` ON `days` (`date`,`crew_id`) WHERE is_incomplete = 1;--> statement-breakpoint
CREATE TABLE `manifest` (
	`settings` text NOT NULL,
	`unreadable_days` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `resources` (
	`id` text PRIMARY KEY NOT NULL,
	`crew_id` text NOT NULL,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`quantity` integer NOT NULL,
	`rate` integer NOT NULL,
	`rate_basis` text NOT NULL,
	`needs_rate` integer NOT NULL,
	`overtime_after` integer,
	`overtime_rate` integer,
	`standby_rate` integer,
	`sort_order` integer NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`crew_id`) REFERENCES `crews`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "resources_ranges" CHECK("resources"."category" in ('plant', 'labour', 'material', 'subcontractor') and "resources"."rate_basis" in ('per_hour', 'per_day', 'per_unit', 'lump_sum_day') and "resources"."quantity" > 0 and "resources"."rate" >= 0),
	CONSTRAINT "resources_whole_overtime_rule" CHECK(("resources"."overtime_after" is null) = ("resources"."overtime_rate" is null))
);
--> statement-breakpoint
CREATE INDEX `resources_by_crew` ON `resources` (`crew_id`);