ALTER TABLE "files" ADD COLUMN "unnamed_since" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "maintenance_plans" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "components" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "coverage" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "equipment" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "templates" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "parts" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "documents_by_file" ON "documents" USING btree ("workspace_id","file_key");--> statement-breakpoint
CREATE INDEX "photos_by_file" ON "photos" USING btree ("workspace_id","file_key");--> statement-breakpoint
CREATE INDEX "components_by_text" ON "components" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "coverage_by_text" ON "coverage" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "customers_removed" ON "customers" USING btree ("workspace_id","id") WHERE removed;--> statement-breakpoint
CREATE INDEX "equipment_removed" ON "equipment" USING btree ("workspace_id","id") WHERE removed;--> statement-breakpoint
CREATE INDEX "sites_removed" ON "sites" USING btree ("workspace_id","id") WHERE removed;--> statement-breakpoint
CREATE INDEX "history_of_removed_files" ON "history" USING btree ("workspace_id","old_value") WHERE field = 'fileKey' and outcome = 'applied' and old_value is not null;--> statement-breakpoint
ALTER TABLE "customers" ALTER COLUMN "sort_key" TYPE text COLLATE "C";--> statement-breakpoint
ALTER TABLE "sites" ALTER COLUMN "sort_key" TYPE text COLLATE "C";--> statement-breakpoint
ALTER TABLE "equipment" ALTER COLUMN "sort_key" TYPE text COLLATE "C";
