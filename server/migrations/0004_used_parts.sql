CREATE TABLE "used_parts" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "used_parts_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"visit_id" uuid NOT NULL,
	"equipment_id" uuid,
	"name" text,
	"qty" text NOT NULL,
	"part_id" uuid,
	CONSTRAINT "used_parts_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
ALTER TABLE "used_parts" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "used_parts" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "used_parts" ADD CONSTRAINT "part_id_exists" FOREIGN KEY ("workspace_id","part_id") REFERENCES "public"."parts"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "used_parts_by_arrival" ON "used_parts" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "used_parts_by_visit" ON "used_parts" USING btree ("workspace_id","visit_id");--> statement-breakpoint
CREATE INDEX "used_parts_by_part" ON "used_parts" USING btree ("workspace_id","part_id");