/** Rows are written in order, so two batches that share some can't deadlock. */
export async function countEvents(database, events, now) {
  await database.query(
    `INSERT INTO telemetry_counts (day, event, screen, tier, error_code, count)
     SELECT ($2::timestamptz AT TIME ZONE 'UTC')::date, event, coalesce(screen, ''), tier, coalesce("errorCode", ''), count(*)
     FROM json_to_recordset($1) AS events (event text, screen text, tier text, "errorCode" text)
     GROUP BY event, screen, tier, "errorCode"
     ORDER BY event, screen, tier, "errorCode"
     ON CONFLICT (day, event, screen, tier, error_code) DO UPDATE SET count = telemetry_counts.count + excluded.count`,
    [JSON.stringify(events), new Date(now)],
  );
}
