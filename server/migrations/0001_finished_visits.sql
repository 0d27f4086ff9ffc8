DROP INDEX "visits_by_time";--> statement-breakpoint
DROP INDEX "visits_unfinished";--> statement-breakpoint
DROP INDEX "visits_completed";--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "performed_by" uuid;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "performed_by_exists" FOREIGN KEY ("workspace_id","performed_by") REFERENCES "public"."members"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "visits_in_calendar" ON "visits" USING btree ("workspace_id",coalesce(performed_by, technician_id),(case when performed_by is not null and started_at is not null and ended_at is not null then started_at else start_at end));--> statement-breakpoint
CREATE INDEX "visits_by_time" ON "visits" USING gist (tstzrange((case when performed_by is not null and started_at is not null and ended_at is not null then started_at else start_at end), greatest((case when performed_by is not null and started_at is not null and ended_at is not null then started_at else start_at end), (case when performed_by is not null and started_at is not null and ended_at is not null then ended_at else end_at end)),
  case when (case when performed_by is not null and started_at is not null and ended_at is not null then ended_at else end_at end) > (case when performed_by is not null and started_at is not null and ended_at is not null then started_at else start_at end) then '[)' else '[]' end));--> statement-breakpoint
CREATE INDEX "visits_unfinished" ON "visits" USING btree ("workspace_id",coalesce(performed_by, technician_id)) WHERE "visits"."status" in ('planned', 'in_progress', 'completed') or "visits"."needs_correction";--> statement-breakpoint
CREATE INDEX "visits_completed" ON "visits" USING btree ("workspace_id",coalesce("started_at", "start_at"),"started_at","start_at","status") WHERE "visits"."performed_by" is not null;--> statement-breakpoint
-- A technician who issued the first report did the work. The office named somebody in its report;
-- where that cannot be read, it was whoever had the visit when the report arrived.
UPDATE visits SET performed_by = coalesce(
	(SELECT id FROM members WHERE id = report.created_by AND role = 'technician'),
	(SELECT id FROM members WHERE workspace_id = visits.workspace_id
		AND strpos(report.content, '"technician":' || to_json(name)::text) > 0
		ORDER BY id = visits.technician_id DESC, id LIMIT 1),
	(SELECT (old_value::json #>> '{}')::uuid FROM history
		WHERE workspace_id = visits.workspace_id AND subject_id = visits.id AND field = 'technicianId'
			AND outcome = 'applied' AND old_value <> 'null'
			AND (received_at > report.created_at OR old_value = to_json(report.created_by)::text)
		ORDER BY ordinal LIMIT 1),
	visits.technician_id)
FROM reports AS report
WHERE report.workspace_id = visits.workspace_id AND report.visit_id = visits.id AND report.version = 1;--> statement-breakpoint
-- A request whose cancelled visit was done is not unplanned.
UPDATE requests SET status = CASE status WHEN 'open' THEN 'ready_to_close' ELSE 'in_progress' END
WHERE status IN ('open', 'scheduled') AND EXISTS (
	SELECT FROM visits WHERE workspace_id = requests.workspace_id AND request_id = requests.id
		AND performed_by IS NOT NULL);--> statement-breakpoint
-- Nobody was told of a visit that was moved and then reported before its new time.
UPDATE visits SET late_work_at = report.created_at
FROM reports AS report, requests AS request
WHERE report.workspace_id = visits.workspace_id AND report.visit_id = visits.id AND report.version = 1
	AND request.workspace_id = visits.workspace_id AND request.id = visits.request_id
	AND request.status <> 'closed' AND late_work_at IS NULL AND report.created_at < visits.start_at
	AND EXISTS (SELECT FROM history
		WHERE workspace_id = visits.workspace_id AND subject_id = visits.id AND field = 'startAt'
			AND outcome = 'applied' AND old_value <> 'null' AND member_id <> visits.performed_by);
