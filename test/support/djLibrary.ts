const escaped = (text) => text.replace(/[&<"\r\n]/g, (character) => `&#${character.charCodeAt(0)};`);

export const pathOf = ({ title, artist }) => `/Users/dj/Music/${artist} - ${title}.mp3`;

function rekordboxTrack(track, index) {
  const { title, artist, path = pathOf(track), seconds = 200, plays = 0, mix = '' } = track;
  const location = `file://localhost${path.split('/').map(encodeURIComponent).join('/')}`;
  return `<TRACK TrackID="${index + 1}" Name="${escaped(title)}" Artist="${escaped(artist)}" Composer="" Album="Singles"
    Grouping="" Genre="Pop" Kind="MP3 File" Size="8123456" TotalTime="${seconds}" DiscNumber="0" TrackNumber="1" Year="2001"
    AverageBpm="120.00" DateAdded="2024-01-01" BitRate="320" SampleRate="44100" Comments="" PlayCount="${plays}" Rating="0"
    Location="${location}" Remixer="" Tonality="Am" Label="" Mix="${escaped(mix)}">
    <TEMPO Inizio="0.025" Bpm="120.00" Metro="4/4" Battito="1"/>
    <POSITION_MARK Name="" Type="0" Start="0.025" Num="-1"/>
  </TRACK>\n`;
}

/** A rekordbox collection of `{title, artist, path?, seconds?, plays?, mix?}`. */
export function rekordboxXml(tracks) {
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<DJ_PLAYLISTS Version="1.0.0"><COLLECTION Entries="${tracks.length}">
${tracks.map(rekordboxTrack).join('')}</COLLECTION></DJ_PLAYLISTS>`);
}
