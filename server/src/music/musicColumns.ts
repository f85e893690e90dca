/** Of `songs s`. */
export const SONG_COLUMNS = `s.id, s.event_id as "eventId", s.list, s.title, s.artist, s.catalog_id as "catalogId",
  current_setting('dancecard.public_url') || s.artwork_url as "artworkUrl", s.duration_ms as "durationMs", s.note,
  s.sort_order as "order", iso(s.created_at) as "createdAt"`;

/** Of `dedications d`. */
export const DEDICATION_COLUMNS = `d.id, d.event_id as "eventId", d.song_id as "songId", d.from_name as "fromName",
  d.to_name as "toName", d.message`;
