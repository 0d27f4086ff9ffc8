CREATE TABLE "old_batches" (
	"workspace_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "old_batches" ADD CONSTRAINT "member_id_exists" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "old_batches_by_device" ON "old_batches" USING btree ("member_id","device_id");