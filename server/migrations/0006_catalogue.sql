-- Up Migration
-- What search can find. Each origin's rows are replaced as a whole, so a song may stand once under each.
create table known_songs (
  id uuid not null,
  origin text not null check (origin in ('catalogue', 'library')),
  title text not null,
  artist text not null,
  duration_ms int,
  popularity real not null check (popularity between 0 and 100),
  moments text[] not null,
  title_key text collate "C" not null,
  base_key text collate "C" not null,
  title_forms text not null,
  artist_forms text not null,
  words tsvector not null
);
create index on known_songs (title_key);
create index on known_songs (base_key) where base_key <> title_key;
create index known_songs_ideas on known_songs (popularity desc) where origin = 'catalogue';
-- An import keeps the pending list full and every search reads through it, so it is smaller than usual.
create index known_songs_words on known_songs using gin (words) with (gin_pending_list_limit = 1024);

create table known_words (
  origin text not null,
  word text not null,
  popularity real not null,
  typo_keys text[] collate "C" not null
);
create index known_words_typo_keys on known_words using gin (typo_keys) with (gin_pending_list_limit = 1024);

create table loaded_catalogue (
  only_row boolean primary key default true check (only_row),
  digest text not null
);

create table library (
  only_row boolean primary key default true check (only_row),
  source text not null,
  track_count int not null,
  imported_at timestamptz not null
);

-- The only table with paths. Search never reads it.
create table library_files (
  path text not null,
  title text not null,
  artist text not null,
  duration_ms int,
  popularity real not null,
  title_key text collate "C" not null,
  base_key text collate "C" not null
);
create index on library_files (title_key);
create index on library_files (base_key) where base_key <> title_key;

-- version_id is derived from the file's path, so a choice outlives the import it was made in.
create table crate_choices (
  event_id uuid not null,
  song_id uuid not null,
  version_id uuid not null,
  primary key (event_id, song_id),
  foreign key (event_id, song_id) references songs (event_id, id) on delete cascade
);
