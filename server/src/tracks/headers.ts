import { foldText } from '@dancecard/domain/songIdentity';

/**
 * Header names for every delimited format, compared without case, accents or punctuation. Where a file has two names
 * for one column, such as "Title" and "Track", the earlier one here wins.
 */
const HEADERS = {
  title: `track name, track title, song title, song name, title, song, songs, song request, requested song,
    song suggestion, song & artist, title & artist, trackname, titelname, tracktitel, songtitel,
    titel, lied, nom du titre, nom de la piste, titre du morceau, titre de la piste, titre, chanson, morceau,
    nombre de la canción, nombre de la pista, título de la pista, título de pista, título de la canción, título, canción,
    nome della traccia, nome traccia, nome del brano, titolo traccia, titolo della traccia, titolo del brano,
    titolo brano, titolo, brano, canzone, nummernaam, tracknaam, titel van track, nome da faixa, título da faixa,
    nome da música, música, faixa, låtens namn, låtnamn, spårtitel, låt, tytuł, utwór, parça adı, şarkı adı, název skladby,
    название трека, название, όνομα κομματιού, τίτλος, トラックタイトル, トラック名, 曲名, タイトル, 歌曲名称, 歌曲名, 歌名, 曲目标题,
    曲目名称, 曲目名稱, اسم الأغنية, title of song, name of song,
    音轨标题, 标题, 標題, 트랙 제목, 곡명, 제목, name, nom, nombre, nome, naam, namn, navn, nimi, nazwa, název, 名前, 名称, 名稱,
    이름, track`,
  artist: `artist name(s), artist name, artist names, artist, artists, artist(s), track artist, song artist, artist/band,
    band/artist, artist or band, artist/group, artist/singer, performer, performed by,
    singer, band, künstlername(n), künstlername, künstler, künstler:in, interpret, interpret:in, nom(s) de l'artiste,
    nom de l'artiste, artiste, interprète, nombre(s) del artista, nombre del artista, artista, artistas, cantante,
    nome dell'artista, nome artista, naam van artiest, artiestnaam, artiest, nome(s) do artista, nome do artista,
    artistens namn, kunstner, esittäjä, wykonawca, artysta, sanatçı adı, sanatçı, umělec, előadó, исполнитель, артист,
    καλλιτέχνης, アーティスト名, アーティスト, 歌手, 艺术家, 艺人, 表演者, 藝人, 演出者, 아티스트, 가수,
    艺人名称, 藝人名稱, artist 名, أسماء الفنانين, author, by`,
  milliseconds: `duration_ms, track_duration_ms, length_ms, milliseconds`,
  length: `length, duration, total time, track duration, duration (s), duration (sec), duration (seconds), length (s),
    seconds, time, dauer, länge, zeit, durée, temps, duración, tiempo, durata, duur, tijd, duração, längd, tid, czas, süre,
    время, длительность, 時間, 时长, 时间, 시간`,
  path: `location, file path, path, file location, file name, file, speicherort, ort, pfad, emplacement, ubicación,
    posizione, percorso, locatie, localização, plats, 場所, 位置, 위치`,
  popularity: `popularity, track popularity, beliebtheit, popularität, popularité, popularidad, popolarità, populariteit,
    popularidade, popularitet, popülerlik, δημοτικότητα, 人気度, 热度, 熱門度, الشعبية`,
  plays: `plays, play count, dj play count, times played, played, wiedergaben, lectures, reproducciones, riproduzioni,
    afgespeeld, reproduções, 再生回数`,
  version: `mix name, mix, remix, version`,
  uri: `track uri, spotify uri, track id, uri, uri du titre, uri de la canción, uri della traccia, nummer uri,
    uri da faixa, låtens uri, parça uri, uri κομματιού, トラックURI, 曲目 URI, 歌 link, رابط الأغنية uri`,
  kind: `type, kind`,
  /** Never read, but a sign that a row is the header. */
  other: `#, no, album, album name, genre, year, bpm, key, isrc, notes, comments, start time, playtime, deck,
    timestamp, guest, guest name, first name, your name`,
};

export type Column = keyof typeof HEADERS;
export type Columns = Partial<Record<Column, number>>;

const MAX_HEADER_LENGTH = 100;
/** Every translation of "Duration (ms)" names the unit. */
const IN_MILLISECONDS = /[(（](?:ms|ミリ秒|毫秒|بالمللي ثانية)[)）]/i;

/** A form's column for guests, such as "What song will get you dancing?". Beside it, "Name" is the guest's. */
const ASKS_FOR_SONG = /\bsongs?\b.*\?\s*$|\bsong (?:request|suggestion)/i;

export const headerKey = (name: string): string =>
  (name.length <= MAX_HEADER_LENGTH && foldText(name).replaceAll(' ', '')) || name.trim();

const KNOWN = new Map(
  Object.entries(HEADERS).flatMap(([column, names]) =>
    names.split(',').map((name, rank) => [headerKey(name), { column: column as Column, rank }] as const),
  ),
);

/** Where each column that we know is, if `cells` is a header. */
export function columnsOf(cells: string[]): Columns {
  const found = cells.flatMap((cell, index) => {
    const known = KNOWN.get(IN_MILLISECONDS.test(cell) ? 'milliseconds' : headerKey(cell));
    return known ? [{ ...known, index }] : [];
  });
  const columns: Columns = {};
  for (const { column, index } of found.sort((one, other) => one.rank - other.rank)) columns[column] ??= index;
  const question = cells.findIndex((cell) => cell.length <= MAX_HEADER_LENGTH && ASKS_FOR_SONG.test(cell));
  if (question >= 0 && found.length > 0 && headerKey(cells[columns.title ?? -1] ?? 'name') === 'name')
    columns.title = question;
  return columns;
}
