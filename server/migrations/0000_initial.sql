CREATE TABLE "email_codes" (
	"subject" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"verified_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "evidence_packs" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"equipment_id" uuid NOT NULL,
	"note" text,
	"items" jsonb NOT NULL,
	CONSTRAINT "evidence_packs_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "evidence_packs_by_number" UNIQUE("workspace_id","number")
);
--> statement-breakpoint
CREATE TABLE "invoice_lines" (
	"workspace_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"work_id" uuid NOT NULL,
	"line" jsonb NOT NULL,
	CONSTRAINT "invoice_lines_workspace_id_package_id_position_pk" PRIMARY KEY("workspace_id","package_id","position")
);
--> statement-breakpoint
CREATE TABLE "invoice_packages" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"status" text NOT NULL,
	"totals" jsonb NOT NULL,
	"reviewed_at" timestamp(3) with time zone,
	"reviewer_name" text,
	"exported_at" timestamp(3) with time zone,
	CONSTRAINT "invoice_packages_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "invoice_packages_by_number" UNIQUE("workspace_id","number")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "documents_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"file_key" text,
	"mime" text,
	"caption" text,
	"taken_at" timestamp(3) with time zone,
	CONSTRAINT "documents_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"workspace_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"visit_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"value" text,
	"note" text,
	"measure" text,
	CONSTRAINT "entries_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "findings_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"visit_id" uuid NOT NULL,
	"equipment_id" uuid,
	"text" text,
	CONSTRAINT "findings_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "photos_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"file_key" text,
	"mime" text,
	"caption" text,
	"taken_at" timestamp(3) with time zone,
	"equipment_id" uuid,
	CONSTRAINT "photos_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_items" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "work_items_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"visit_id" uuid NOT NULL,
	"equipment_id" uuid,
	"text" text,
	CONSTRAINT "work_items_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"workspace_id" uuid NOT NULL,
	"key" text NOT NULL,
	"mime" text NOT NULL,
	"size" integer NOT NULL,
	CONSTRAINT "files_workspace_id_key_pk" PRIMARY KEY("workspace_id","key")
);
--> statement-breakpoint
CREATE TABLE "incident_links" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"equipment_id" uuid,
	"token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	CONSTRAINT "incident_links_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "incident_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "incident_reports" (
	"workspace_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY NOT NULL,
	"link_id" uuid NOT NULL,
	"text" text NOT NULL,
	"contact_name" text,
	"contact_email" text NOT NULL,
	"request_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waiting_photos" (
	"report_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "waiting_photos_report_id_position_pk" PRIMARY KEY("report_id","position")
);
--> statement-breakpoint
CREATE TABLE "maintenance_plans" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"search_text" text NOT NULL,
	"equipment_id" uuid NOT NULL,
	"next_action" text NOT NULL,
	"interval_days" integer,
	"interval_months" integer,
	"next_due" date NOT NULL,
	"template_id" uuid NOT NULL,
	"active" boolean NOT NULL,
	"day_of_month" integer NOT NULL,
	"request_id" uuid,
	CONSTRAINT "maintenance_plans_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"message" text NOT NULL,
	"read" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "notifications_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "proposal_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"proposal_id" uuid NOT NULL,
	"pass_hash" text,
	"pass_expires_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"search_text" text NOT NULL,
	"number" integer NOT NULL,
	"request_id" uuid NOT NULL,
	"title" text NOT NULL,
	"lines" jsonb NOT NULL,
	"currency" text NOT NULL,
	"customer_email" text NOT NULL,
	"status" text NOT NULL,
	"total" text NOT NULL,
	"sent_at" timestamp(3) with time zone,
	"verified_at" timestamp(3) with time zone,
	"answered_at" timestamp(3) with time zone,
	CONSTRAINT "proposals_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "proposals_by_number" UNIQUE("workspace_id","number")
);
--> statement-breakpoint
CREATE TABLE "components" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "components_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"equipment_id" uuid NOT NULL,
	"removed" boolean NOT NULL,
	"name" text NOT NULL,
	"serial" text,
	CONSTRAINT "components_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "coverage" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coverage_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"equipment_id" uuid NOT NULL,
	"removed" boolean NOT NULL,
	"kind" text NOT NULL,
	"starts_at" date,
	"ends_at" date NOT NULL,
	"reference" text,
	CONSTRAINT "coverage_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"search_text" text NOT NULL,
	"sort_key" text NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	CONSTRAINT "customers_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"search_text" text NOT NULL,
	"sort_key" text NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text,
	"location" text,
	"tag" text,
	"manufacturer" text,
	"model" text,
	"serial" text,
	"installed_at" date,
	"retired" boolean NOT NULL,
	"qr_code" text NOT NULL,
	CONSTRAINT "equipment_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "equipment_by_code" UNIQUE("qr_code")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"search_text" text NOT NULL,
	"sort_key" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"address_text" text,
	"contact_name" text,
	"contact_phone" text,
	"notes" text,
	"opening_hours" jsonb,
	CONSTRAINT "sites_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"visit_id" uuid NOT NULL,
	"content" text NOT NULL,
	"content_hash" text NOT NULL,
	"correction_reason" text,
	"outcome" text NOT NULL,
	"outcome_note" text,
	"version" integer NOT NULL,
	"pdf_key" text,
	"work_at_arrival" jsonb,
	CONSTRAINT "reports_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "reports_in_order" UNIQUE("workspace_id","visit_id","version")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "signatures_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"report_version_id" uuid NOT NULL,
	"content_hash" text NOT NULL,
	"signer_name" text NOT NULL,
	"image_key" text NOT NULL,
	"signed_at" timestamp(3) with time zone NOT NULL,
	"visit_id" uuid NOT NULL,
	"pdf_key" text,
	CONSTRAINT "signatures_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "awaited_files" (
	"workspace_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "awaited_files_workspace_id_visit_id_record_id_key_pk" PRIMARY KEY("workspace_id","visit_id","record_id","key")
);
--> statement-breakpoint
CREATE TABLE "conflicts" (
	"workspace_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" text NOT NULL,
	"field" text NOT NULL,
	"id" uuid NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "conflicts_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"rev" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"visit_id" uuid,
	"member_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"base_rev" text,
	"local_value" text,
	"local_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "conflicts_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "conflicts_by_field" UNIQUE("workspace_id","record_id","record_type","field","member_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "history" (
	"workspace_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"record_id" text NOT NULL,
	"field" text NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "history_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subject_id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"old_value" text,
	"new_value" text,
	"rev" text,
	"member_id" uuid,
	"device_id" uuid,
	"edited_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "history_workspace_id_subject_id_ordinal_pk" PRIMARY KEY("workspace_id","subject_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "sync_batches" (
	"workspace_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sync_batches_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"previous_id" uuid,
	"receipt" text NOT NULL,
	"outcome" text NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sync_batches_member_id_device_id_id_pk" PRIMARY KEY("member_id","device_id","id")
);
--> statement-breakpoint
CREATE TABLE "template_versions" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"items" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "template_versions_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "template_versions_in_order" UNIQUE("workspace_id","template_id","version")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "templates_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"current_version" integer NOT NULL,
	CONSTRAINT "templates_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "parts_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"equipment_id" uuid,
	"name" text NOT NULL,
	"qty" integer NOT NULL,
	"status" text NOT NULL,
	"blocking" boolean NOT NULL,
	CONSTRAINT "parts_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"search_text" text NOT NULL,
	"number" integer NOT NULL,
	"site_id" uuid NOT NULL,
	"equipment_ids" uuid[] NOT NULL,
	"title" text NOT NULL,
	"description" text,
	"priority" text NOT NULL,
	"status" text NOT NULL,
	"due_at" timestamp(3) with time zone,
	"closed_at" timestamp(3) with time zone,
	CONSTRAINT "requests_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "requests_by_number" UNIQUE("workspace_id","number")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"request_id" uuid NOT NULL,
	"technician_id" uuid NOT NULL,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"template_version_id" uuid NOT NULL,
	"equipment_ids" uuid[] NOT NULL,
	"started_at" timestamp(3) with time zone,
	"ended_at" timestamp(3) with time zone,
	"cancel_reason" text,
	"site_id" uuid NOT NULL,
	"status" text NOT NULL,
	"needs_correction" boolean NOT NULL,
	"late_work_at" timestamp(3) with time zone,
	CONSTRAINT "visits_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invitations_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "invitations_by_email" UNIQUE("email","workspace_id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"removed_at" timestamp(3) with time zone,
	CONSTRAINT "members_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "members_by_user" UNIQUE("user_id","workspace_id")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"address_text" text,
	"phone" text,
	"email" text,
	"registration" text,
	"trial_ends_at" timestamp(3) with time zone NOT NULL,
	"subscription_status" text NOT NULL,
	CONSTRAINT "workspaces_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "workspaces_id" UNIQUE("id"),
	CONSTRAINT "workspaces_own_themselves" CHECK ("workspaces"."workspace_id" = "workspaces"."id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence_packs" ADD CONSTRAINT "evidence_packs_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence_packs" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "package_id_exists" FOREIGN KEY ("workspace_id","package_id") REFERENCES "public"."invoice_packages"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_packages" ADD CONSTRAINT "invoice_packages_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_items" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_items" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_links" ADD CONSTRAINT "site_id_exists" FOREIGN KEY ("workspace_id","site_id") REFERENCES "public"."sites"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_links" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_reports" ADD CONSTRAINT "link_id_exists" FOREIGN KEY ("workspace_id","link_id") REFERENCES "public"."incident_links"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_reports" ADD CONSTRAINT "request_id_exists" FOREIGN KEY ("workspace_id","request_id") REFERENCES "public"."requests"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_photos" ADD CONSTRAINT "waiting_photos_report_id_incident_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."incident_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_plans" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_plans" ADD CONSTRAINT "template_id_exists" FOREIGN KEY ("workspace_id","template_id") REFERENCES "public"."templates"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_plans" ADD CONSTRAINT "request_id_exists" FOREIGN KEY ("workspace_id","request_id") REFERENCES "public"."requests"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "member_id_exists" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposal_links" ADD CONSTRAINT "proposal_id_exists" FOREIGN KEY ("workspace_id","proposal_id") REFERENCES "public"."proposals"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "request_id_exists" FOREIGN KEY ("workspace_id","request_id") REFERENCES "public"."requests"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "components" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverage" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "site_id_exists" FOREIGN KEY ("workspace_id","site_id") REFERENCES "public"."sites"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "customer_id_exists" FOREIGN KEY ("workspace_id","customer_id") REFERENCES "public"."customers"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "report_version_id_exists" FOREIGN KEY ("workspace_id","report_version_id") REFERENCES "public"."reports"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awaited_files" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "member_id_exists" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "visit_id_exists" FOREIGN KEY ("workspace_id","visit_id") REFERENCES "public"."visits"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_batches" ADD CONSTRAINT "member_id_exists" FOREIGN KEY ("workspace_id","member_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_versions" ADD CONSTRAINT "template_id_exists" FOREIGN KEY ("workspace_id","template_id") REFERENCES "public"."templates"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "request_id_exists" FOREIGN KEY ("workspace_id","request_id") REFERENCES "public"."requests"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "site_id_exists" FOREIGN KEY ("workspace_id","site_id") REFERENCES "public"."sites"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "request_id_exists" FOREIGN KEY ("workspace_id","request_id") REFERENCES "public"."requests"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "technician_id_exists" FOREIGN KEY ("workspace_id","technician_id") REFERENCES "public"."members"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "template_version_id_exists" FOREIGN KEY ("workspace_id","template_version_id") REFERENCES "public"."template_versions"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "site_id_exists" FOREIGN KEY ("workspace_id","site_id") REFERENCES "public"."sites"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "evidence_packs_by_unit" ON "evidence_packs" USING btree ("workspace_id","equipment_id");--> statement-breakpoint
CREATE INDEX "invoice_lines_by_work" ON "invoice_lines" USING btree ("workspace_id","work_id");--> statement-breakpoint
CREATE INDEX "documents_by_owner" ON "documents" USING btree ("workspace_id","owner_id");--> statement-breakpoint
CREATE INDEX "entries_by_visit" ON "entries" USING btree ("workspace_id","visit_id");--> statement-breakpoint
CREATE INDEX "findings_by_arrival" ON "findings" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "findings_by_visit" ON "findings" USING btree ("workspace_id","visit_id");--> statement-breakpoint
CREATE INDEX "photos_by_owner" ON "photos" USING btree ("workspace_id","owner_id");--> statement-breakpoint
CREATE INDEX "photos_by_unit" ON "photos" USING btree ("workspace_id","equipment_id");--> statement-breakpoint
CREATE INDEX "work_items_by_arrival" ON "work_items" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "work_items_by_visit" ON "work_items" USING btree ("workspace_id","visit_id");--> statement-breakpoint
CREATE INDEX "incident_links_by_site" ON "incident_links" USING btree ("workspace_id","site_id");--> statement-breakpoint
CREATE INDEX "incident_reports_unconfirmed" ON "incident_reports" USING btree ("created_at") WHERE "incident_reports"."request_id" is null;--> statement-breakpoint
CREATE INDEX "plans_by_due_date" ON "maintenance_plans" USING btree ("workspace_id","active","next_due","id");--> statement-breakpoint
CREATE INDEX "plans_in_order" ON "maintenance_plans" USING btree ("workspace_id","next_due","id");--> statement-breakpoint
CREATE INDEX "plans_by_text" ON "maintenance_plans" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "plans_by_unit" ON "maintenance_plans" USING btree ("workspace_id","equipment_id");--> statement-breakpoint
CREATE INDEX "plans_by_request" ON "maintenance_plans" USING btree ("workspace_id","request_id");--> statement-breakpoint
CREATE INDEX "notifications_by_member" ON "notifications" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_unread_once" ON "notifications" USING btree ("member_id","kind","target_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "proposals_by_text" ON "proposals" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "proposals_by_request" ON "proposals" USING btree ("workspace_id","request_id");--> statement-breakpoint
CREATE INDEX "proposals_by_status" ON "proposals" USING btree ("workspace_id","status","number");--> statement-breakpoint
CREATE INDEX "proposals_by_sending" ON "proposals" USING btree ("workspace_id","sent_at");--> statement-breakpoint
CREATE INDEX "proposals_by_answer" ON "proposals" USING btree ("workspace_id","answered_at");--> statement-breakpoint
CREATE INDEX "components_by_arrival" ON "components" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "components_by_unit" ON "components" USING btree ("workspace_id","equipment_id");--> statement-breakpoint
CREATE INDEX "coverage_by_arrival" ON "coverage" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "coverage_by_unit" ON "coverage" USING btree ("workspace_id","equipment_id");--> statement-breakpoint
CREATE INDEX "customers_by_text" ON "customers" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("workspace_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "equipment_by_text" ON "equipment" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "equipment_by_name" ON "equipment" USING btree ("workspace_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "equipment_by_site" ON "equipment" USING btree ("workspace_id","site_id");--> statement-breakpoint
CREATE INDEX "sites_by_text" ON "sites" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "sites_by_name" ON "sites" USING btree ("workspace_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "sites_by_customer" ON "sites" USING btree ("workspace_id","customer_id");--> statement-breakpoint
CREATE INDEX "reports_corrections" ON "reports" USING btree ("workspace_id","created_at") WHERE "reports"."version" > 1;--> statement-breakpoint
CREATE INDEX "reports_by_arrival" ON "reports" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "reports_without_pdf" ON "reports" USING btree ("workspace_id") WHERE "reports"."pdf_key" is null;--> statement-breakpoint
CREATE INDEX "signatures_by_arrival" ON "signatures" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "signatures_by_visit" ON "signatures" USING btree ("workspace_id","visit_id");--> statement-breakpoint
CREATE INDEX "signatures_by_report" ON "signatures" USING btree ("workspace_id","report_version_id");--> statement-breakpoint
CREATE INDEX "signatures_without_pdf" ON "signatures" USING btree ("workspace_id") WHERE "signatures"."pdf_key" is null;--> statement-breakpoint
CREATE INDEX "conflicts_by_visit" ON "conflicts" USING btree ("workspace_id","visit_id");--> statement-breakpoint
CREATE INDEX "sync_batches_in_order" ON "sync_batches" USING btree ("member_id","device_id","ordinal");--> statement-breakpoint
CREATE INDEX "parts_by_arrival" ON "parts" USING btree ("workspace_id","ordinal","id");--> statement-breakpoint
CREATE INDEX "parts_by_request" ON "parts" USING btree ("workspace_id","request_id");--> statement-breakpoint
CREATE INDEX "parts_by_status" ON "parts" USING btree ("workspace_id","status","ordinal");--> statement-breakpoint
CREATE INDEX "requests_by_text" ON "requests" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "requests_by_opening" ON "requests" USING btree ("workspace_id","created_at");--> statement-breakpoint
CREATE INDEX "requests_by_closing" ON "requests" USING btree ("workspace_id","closed_at");--> statement-breakpoint
CREATE INDEX "requests_by_site" ON "requests" USING btree ("workspace_id","site_id");--> statement-breakpoint
CREATE INDEX "requests_by_status" ON "requests" USING btree ("workspace_id","status");--> statement-breakpoint
CREATE INDEX "requests_in_queue" ON "requests" USING btree ("workspace_id",(case priority when 'high' then 0 when 'normal' then 1 else 2 end),coalesce(due_at, '3000-01-01 00:00:00+00'),"number") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "requests_by_unit" ON "requests" USING gin ("equipment_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "visits_by_start" ON "visits" USING btree ("workspace_id","start_at","id");--> statement-breakpoint
CREATE INDEX "visits_by_end" ON "visits" USING btree ("workspace_id","end_at");--> statement-breakpoint
CREATE INDEX "visits_by_time" ON "visits" USING gist (tstzrange(start_at, greatest(start_at, end_at)));--> statement-breakpoint
CREATE INDEX "visits_for_office" ON "visits" USING btree ("workspace_id","start_at","id") WHERE (late_work_at is not null or (needs_correction and cancel_reason is null));--> statement-breakpoint
CREATE INDEX "visits_by_technician" ON "visits" USING btree ("workspace_id","technician_id","start_at");--> statement-breakpoint
CREATE INDEX "visits_unfinished" ON "visits" USING btree ("workspace_id","technician_id") WHERE "visits"."status" in ('planned', 'in_progress', 'completed') or "visits"."needs_correction";--> statement-breakpoint
CREATE INDEX "visits_completed" ON "visits" USING btree ("workspace_id",coalesce("started_at", "start_at"),"started_at","start_at") WHERE "visits"."status" in ('completed', 'synced');--> statement-breakpoint
CREATE INDEX "visits_by_status" ON "visits" USING btree ("workspace_id","status","start_at","id");--> statement-breakpoint
CREATE INDEX "visits_by_request" ON "visits" USING btree ("workspace_id","request_id");--> statement-breakpoint
CREATE INDEX "visits_by_site" ON "visits" USING btree ("workspace_id","site_id");--> statement-breakpoint
CREATE INDEX "visits_by_unit" ON "visits" USING gin ("equipment_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_workspace_at_a_time" ON "members" USING btree ("user_id") WHERE "members"."removed_at" is null;