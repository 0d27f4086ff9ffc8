ALTER TABLE "history" ADD COLUMN "conflict_id" uuid;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "added_by" jsonb;--> statement-breakpoint
-- A technician may take off the units that they added before this was kept, too.
UPDATE "visits" SET "added_by" = added.by_unit
FROM (
	SELECT workspace_id, subject_id, jsonb_object_agg(unit_id, member_id) AS by_unit
	FROM (
		SELECT DISTINCT ON (line.workspace_id, line.subject_id, unit_id)
			line.workspace_id, line.subject_id, unit_id, line.member_id, member.role
		FROM "history" AS line
		JOIN "visits" AS visit ON visit.workspace_id = line.workspace_id AND visit.id = line.subject_id
		LEFT JOIN "members" AS member ON member.workspace_id = line.workspace_id AND member.id = line.member_id
		CROSS JOIN unnest(visit.equipment_ids) AS unit_id
		WHERE line.record_type = 'visit' AND line.field = 'equipmentIds' AND line.outcome = 'applied'
			AND strpos(line.new_value, unit_id::text) > 0 AND strpos(line.old_value, unit_id::text) = 0
		ORDER BY line.workspace_id, line.subject_id, unit_id, line.ordinal DESC
	) AS latest
	WHERE role = 'technician'
	GROUP BY workspace_id, subject_id
) AS added
WHERE "visits".workspace_id = added.workspace_id AND "visits".id = added.subject_id;
