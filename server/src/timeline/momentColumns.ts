/** Of `timeline_items t`. */
export const MOMENT_COLUMNS = `t.id, t.event_id as "eventId", t.title, left(t.time::text, 5) as time,
  t.duration_min as "durationMin", t.notes, t.song_id as "songId", t.sort_order as "order"`;
