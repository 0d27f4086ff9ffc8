CREATE TABLE "restores" (
	"workspace_id" uuid NOT NULL,
	"backup_at" timestamp(3) with time zone NOT NULL,
	"restored_at" timestamp(3) with time zone NOT NULL,
	"skipped_to" integer NOT NULL,
	"reviewed_at" timestamp(3) with time zone,
	CONSTRAINT "restores_workspace_id_skipped_to_pk" PRIMARY KEY("workspace_id","skipped_to")
);
--> statement-breakpoint
CREATE TABLE "unconfirmed" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "unconfirmed_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "password_hash" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "ended_member_id" uuid;--> statement-breakpoint
ALTER TABLE "invitations" ADD COLUMN "declined_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "restores" ADD CONSTRAINT "restores_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unconfirmed" ADD CONSTRAINT "unconfirmed_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- The sessions of those already removed stay ended too, if they are invited again.
UPDATE "sessions" SET "ended_member_id" = latest.id
FROM (
	SELECT DISTINCT ON (user_id) user_id, id, removed_at FROM "members"
	ORDER BY user_id, removed_at DESC NULLS FIRST
) AS latest
WHERE "sessions".user_id = latest.user_id AND latest.removed_at IS NOT NULL;
