ALTER TABLE "visits" ADD COLUMN "helper_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "unit_templates" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "instructions" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "worked_by" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "next_step" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "next_note" text;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "former_templates" jsonb;--> statement-breakpoint
CREATE INDEX "visits_by_helper" ON "visits" USING gin (array_remove(case when performed_by is not null and worked_by <> '{}'
  then worked_by else helper_ids end, coalesce(performed_by, technician_id))) WITH (fastupdate=false);--> statement-breakpoint
-- New workspaces start with this template. One that has its own of that name keeps it.
WITH added AS (
	INSERT INTO "templates" (workspace_id, id, current_version)
	SELECT id, gen_random_uuid(), 1 FROM "workspaces"
	WHERE NOT EXISTS (
		SELECT FROM "templates" AS template
		JOIN "template_versions" AS version ON version.workspace_id = template.workspace_id
			AND version.template_id = template.id AND version.version = template.current_version
		WHERE template.workspace_id = "workspaces".id AND version.name = 'Call-out')
	RETURNING workspace_id, id
)
INSERT INTO "template_versions" (workspace_id, id, template_id, version, name, items, created_at)
SELECT workspace_id, gen_random_uuid(), id, 1, 'Call-out', jsonb_build_array(
	jsonb_build_object('id', gen_random_uuid(), 'kind', 'check', 'label', 'Area safe and unit isolated before work'),
	jsonb_build_object('id', gen_random_uuid(), 'kind', 'text', 'label', 'Cause of the fault'),
	jsonb_build_object('id', gen_random_uuid(), 'kind', 'check', 'label', 'Unit runs normally on leaving')
), now()
FROM added;
