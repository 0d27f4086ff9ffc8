CREATE TABLE "emails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "emails_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" uuid,
	"kind" text NOT NULL,
	"about" text NOT NULL,
	"details" jsonb NOT NULL,
	"recipient" text NOT NULL,
	"status" text NOT NULL,
	"problem" text,
	"sent_at" timestamp(3) with time zone,
	"failures" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"counted_at" timestamp(3) with time zone,
	"next_try_at" timestamp(3) with time zone NOT NULL,
	"give_up_at" timestamp(3) with time zone NOT NULL,
	"held_until" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "report_emails" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "report_emails_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"visit_id" uuid NOT NULL,
	"report_version_id" uuid NOT NULL,
	"signature_id" uuid,
	"recipient" text NOT NULL,
	"status" text NOT NULL,
	"problem" text,
	"sent_at" timestamp(3) with time zone,
	"as_link" boolean NOT NULL,
	CONSTRAINT "report_emails_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "report_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"report_email_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proposal_passes" (
	"pass_hash" text PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"proposal_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "email_codes" DROP CONSTRAINT "email_codes_pkey";--> statement-breakpoint
ALTER TABLE "email_codes" ADD PRIMARY KEY ("code_hash");--> statement-breakpoint
ALTER TABLE "email_codes" ADD COLUMN "used_by" text;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "answer_taken_by" uuid;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "answer_note" text;--> statement-breakpoint
ALTER TABLE "emails" ADD CONSTRAINT "emails_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "report_version_id_exists" FOREIGN KEY ("workspace_id","report_version_id") REFERENCES "public"."reports"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_emails" ADD CONSTRAINT "signature_id_exists" FOREIGN KEY ("workspace_id","signature_id") REFERENCES "public"."signatures"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_email_id_exists" FOREIGN KEY ("workspace_id","report_email_id") REFERENCES "public"."report_emails"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposal_passes" ADD CONSTRAINT "proposal_id_exists" FOREIGN KEY ("workspace_id","proposal_id") REFERENCES "public"."proposals"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "emails_waiting_once" ON "emails" USING btree ("about","recipient") WHERE "emails"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "emails_due" ON "emails" USING btree ("next_try_at") WHERE "emails"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "emails_by_subject" ON "emails" USING btree ("about","ordinal");--> statement-breakpoint
CREATE INDEX "emails_counted" ON "emails" USING btree ("workspace_id","counted_at");--> statement-breakpoint
CREATE INDEX "report_emails_by_arrival" ON "report_emails" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "report_emails_by_visit" ON "report_emails" USING btree ("workspace_id","visit_id");--> statement-breakpoint
CREATE INDEX "email_codes_by_subject" ON "email_codes" USING btree ("subject");--> statement-breakpoint
ALTER TABLE "proposal_links" DROP COLUMN "pass_hash";--> statement-breakpoint
ALTER TABLE "proposal_links" DROP COLUMN "pass_expires_at";