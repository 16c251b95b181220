CREATE TABLE `combinations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`fragranceIds` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fragrances` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`house` text NOT NULL,
	`concentration` text NOT NULL,
	`form` text NOT NULL,
	`status` text NOT NULL,
	`sizeMl` real,
	`price` real,
	`purchaseDate` text,
	`favorite` integer NOT NULL,
	`photoUri` text,
	`notesText` text NOT NULL,
	`color` text NOT NULL,
	`archivedAt` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`currency` text NOT NULL,
	`staleDays` integer NOT NULL,
	`schemaVersion` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `wearItems` (
	`id` text PRIMARY KEY NOT NULL,
	`wearId` text NOT NULL,
	`fragranceId` text NOT NULL,
	`position` integer NOT NULL,
	`sprays` integer NOT NULL,
	FOREIGN KEY (`wearId`) REFERENCES `wears`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`fragranceId`) REFERENCES `fragrances`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `wearItems_wearId_position_unique` ON `wearItems` (`wearId`,`position`);--> statement-breakpoint
CREATE UNIQUE INDEX `wearItems_fragranceId_wearId_unique` ON `wearItems` (`fragranceId`,`wearId`);--> statement-breakpoint
CREATE TABLE `wears` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`occasion` text,
	`weather` text,
	`mood` text,
	`note` text NOT NULL,
	`longevity` integer,
	`projection` integer,
	`sillage` integer,
	`overall` integer,
	`comboId` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`comboId`) REFERENCES `combinations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `wears_comboId_index` ON `wears` (`comboId`);