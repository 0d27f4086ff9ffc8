CREATE TABLE "follow_ups" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "follow_ups_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"equipment_id" uuid,
	"status" text NOT NULL,
	"reasons" jsonb NOT NULL,
	"visit_ids" uuid[] NOT NULL,
	"repair_request_id" uuid,
	"quote_declined" boolean NOT NULL,
	"dismiss_reason" text,
	"dismissed_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"settled_at" timestamp(3) with time zone,
	CONSTRAINT "follow_ups_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
DROP INDEX "notifications_unread_once";--> statement-breakpoint
DROP INDEX "requests_by_closing";--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "subject_id" uuid;--> statement-breakpoint
UPDATE "notifications" SET "subject_id" = "target_id";--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "subject_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "parts" ADD COLUMN "received_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "cancellation" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "visit_needs" jsonb;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "waived_needs" text[];--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "agreed_work" jsonb;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "equipment_id_exists" FOREIGN KEY ("workspace_id","equipment_id") REFERENCES "public"."equipment"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "repair_request_id_exists" FOREIGN KEY ("workspace_id","repair_request_id") REFERENCES "public"."requests"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "dismissed_by_exists" FOREIGN KEY ("workspace_id","dismissed_by") REFERENCES "public"."members"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "follow_ups_one_at_a_time" ON "follow_ups" USING btree ("workspace_id","owner_id") WHERE status in ('open', 'quoted', 'planned');--> statement-breakpoint
CREATE INDEX "follow_ups_by_arrival" ON "follow_ups" USING btree ("workspace_id","ordinal");--> statement-breakpoint
CREATE INDEX "follow_ups_by_status" ON "follow_ups" USING btree ("workspace_id","status","ordinal");--> statement-breakpoint
CREATE INDEX "follow_ups_by_owner" ON "follow_ups" USING btree ("workspace_id","owner_id");--> statement-breakpoint
CREATE INDEX "follow_ups_by_repair" ON "follow_ups" USING btree ("workspace_id","repair_request_id");--> statement-breakpoint
CREATE INDEX "follow_ups_by_visit" ON "follow_ups" USING gin ("visit_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "coverage_by_end" ON "coverage" USING btree ("workspace_id","ends_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_unread_once" ON "notifications" USING btree ("member_id","kind","subject_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "requests_by_closing" ON "requests" USING btree ("workspace_id","closed_at") WHERE cancellation is null;--> statement-breakpoint
UPDATE parts SET received_at = coalesce(
	(SELECT max(received_at) FROM history WHERE workspace_id = parts.workspace_id AND subject_id = parts.id
		AND field = 'status' AND outcome = 'applied'),
	created_at)
WHERE status = 'received';--> statement-breakpoint
-- A request needs a visit when it has none, or when a part arrived or a proposal was accepted after its last.
WITH job AS (
	SELECT request.workspace_id, request.id, visited.*,
		EXISTS (SELECT FROM proposals WHERE workspace_id = request.workspace_id
			AND request_id = request.id AND status = 'sent') AS is_unanswered
	FROM requests AS request, LATERAL (
		SELECT coalesce(bool_or(report.id IS NULL AND visit.cancel_reason IS NULL), false) AS is_booked,
			max(greatest(visit.created_at, least(visit.ended_at, report.created_at)))
				FILTER (WHERE report.id IS NOT NULL) AS done_at
		FROM visits AS visit LEFT JOIN reports AS report
			ON report.workspace_id = visit.workspace_id AND report.visit_id = visit.id AND report.version = 1
		WHERE visit.workspace_id = request.workspace_id AND visit.request_id = request.id) AS visited
	WHERE request.status <> 'closed'
), needed AS (
	SELECT workspace_id, id, is_unanswered, CASE WHEN NOT is_booked THEN coalesce(
		(SELECT jsonb_agg(jsonb_build_object('key', reason || ':' || cause, 'reason', reason, 'detail', detail)
				ORDER BY reason, position)
			FROM (
				SELECT 'part' AS reason, id::text AS cause, name AS detail, ordinal AS position, received_at AS since
				FROM parts WHERE workspace_id = job.workspace_id AND request_id = job.id AND blocking AND NOT removed
				UNION ALL SELECT 'proposal', number::text, NULL, number, answered_at
				FROM proposals WHERE workspace_id = job.workspace_id AND request_id = job.id AND status = 'accepted'
			) AS event WHERE since > coalesce(done_at, '-infinity')),
		CASE WHEN done_at IS NULL AND NOT is_unanswered
			THEN '[{"key": "no_visit", "reason": "no_visit", "detail": null}]'::jsonb END) END AS needs
	FROM job
)
UPDATE requests SET visit_needs = needs,
	status = CASE WHEN status = 'waiting_parts' THEN status WHEN is_unanswered THEN 'in_progress'
		WHEN needs IS NOT NULL THEN 'open' ELSE status END,
	agreed_work = (
		SELECT jsonb_agg(jsonb_build_object('text', line -> 'text', 'qty', line -> 'qty') ORDER BY proposal.number, position)
		FROM proposals AS proposal, jsonb_array_elements(proposal.lines) WITH ORDINALITY AS listed(line, position)
		WHERE proposal.workspace_id = requests.workspace_id AND proposal.request_id = requests.id
			AND proposal.status = 'accepted' AND line ->> 'unitPrice' NOT LIKE '-%')
FROM needed WHERE requests.workspace_id = needed.workspace_id AND requests.id = needed.id;--> statement-breakpoint
-- Only the latest report that answers anything about a unit opens a follow-up, and none on a retired unit.
WITH latest AS (
	SELECT DISTINCT ON (visit.workspace_id, answered.unit_id)
		visit.workspace_id, visit.id, visit.template_version_id, answered.unit_id, report.created_at,
		least(coalesce(visit.started_at, visit.start_at), report.created_at) AS found_at
	FROM (SELECT DISTINCT workspace_id, visit_id, unit_id FROM entries WHERE value <> '') AS answered
	JOIN visits AS visit ON visit.workspace_id = answered.workspace_id AND visit.id = answered.visit_id
	JOIN reports AS report
		ON report.workspace_id = visit.workspace_id AND report.visit_id = visit.id AND report.version = 1
	ORDER BY visit.workspace_id, answered.unit_id, found_at DESC, report.created_at DESC
)
INSERT INTO follow_ups (workspace_id, id, owner_id, equipment_id, status, reasons, visit_ids, quote_declined, created_at)
SELECT latest.workspace_id, gen_random_uuid(), latest.unit_id, unit.id, 'open', found.reasons, ARRAY[latest.id], false,
	latest.created_at
FROM latest
LEFT JOIN equipment AS unit ON unit.workspace_id = latest.workspace_id AND unit.id = latest.unit_id
CROSS JOIN LATERAL (
	SELECT jsonb_agg(jsonb_strip_nulls(jsonb_build_object(
		'kind', CASE item ->> 'kind' WHEN 'check' THEN 'failed_check' ELSE 'out_of_range' END,
		'visitId', latest.id, 'foundAt', to_char(found_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
		'itemId', entry.item_id, 'label', item -> 'label', 'note', nullif(btrim(entry.note), ''),
		'value', CASE item ->> 'kind' WHEN 'reading' THEN entry.value END,
		'unit', CASE item ->> 'kind' WHEN 'reading' THEN item -> 'unit' END,
		'min', CASE item ->> 'kind' WHEN 'reading' THEN item -> 'min' END,
		'max', CASE item ->> 'kind' WHEN 'reading' THEN item -> 'max' END)) ORDER BY position) AS reasons
	FROM template_versions AS version
	CROSS JOIN jsonb_array_elements(version.items) WITH ORDINALITY AS listed(item, position)
	JOIN entries AS entry ON entry.workspace_id = latest.workspace_id
		AND entry.id = latest.id || ':' || latest.unit_id || ':' || (item ->> 'id')
	WHERE version.workspace_id = latest.workspace_id AND version.id = latest.template_version_id
		AND CASE WHEN item ->> 'kind' = 'check' THEN entry.value = 'fail'
			WHEN item ->> 'kind' = 'reading' AND entry.value ~ '^-?[0-9]+(\.[0-9]+)?$'
				THEN entry.value::numeric < (item ->> 'min')::numeric OR entry.value::numeric > (item ->> 'max')::numeric
			END) AS found
WHERE found.reasons IS NOT NULL AND unit.retired IS NOT TRUE
ORDER BY latest.found_at;
