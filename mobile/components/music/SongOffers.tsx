import { LIST_LABELS, type CatalogueSong, type Song, type SongList } from '@dancecard/domain/music';
import { twinsOf } from '@dancecard/domain/songIdentity';
import { toPicked, type PickedSong } from '@dancecard/domain/songLists';
import { memo, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Chip, Icon, Text, TextLink } from '@/components/ui';
import { colors, type Tone } from '@/constants/theme';
import { useStableCallback } from '@/hooks/useStableCallback';
import { SongRow } from './SongRow';

const PAGE_SIZE = 20;
const LIST_TONES: Record<SongList, Tone> = { must: 'success', love: 'info', dnp: 'danger' };

export interface Picking {
  /** The event's songs. */
  listed: Song[];
  /** The list that picks are added to. Without one, the pick is for a moment or a dedication. */
  list?: SongList;
  /** Resolves to whether the song was taken. */
  onPick(song: PickedSong): Promise<boolean>;
}

interface OfferProps extends Omit<Picking, 'listed'> {
  song: CatalogueSong;
  listedOn?: SongList;
}

const Offer = memo(function Offer({ song, list, listedOn, onPick }: OfferProps) {
  const isAdded = list !== undefined && listedOn === list;
  const mark = (
    <View role="img" aria-label={isAdded ? 'Added' : 'Add'}>
      <Icon name={isAdded ? 'checkmark-circle' : 'add-circle-outline'} size={26} tone={isAdded ? 'success' : 'brand'} />
    </View>
  );
  return (
    <SongRow
      song={song}
      chip={listedOn && !isAdded && <Chip label={LIST_LABELS[listedOn]} tone={LIST_TONES[listedOn]} />}
      trailing={list && mark}
      onPress={() => onPick(toPicked(song))}
    />
  );
});

interface Props extends Picking {
  heading: string;
  songs: CatalogueSong[];
  /** How many show before "Show more". */
  first?: number;
  isSearching?: boolean;
}

/** Songs to pick from, each marked with the list that it is already on. */
export function SongOffers({ heading, songs, first = PAGE_SIZE, isSearching, listed, list, onPick }: Props): ReactNode {
  const [count, setCount] = useState(first);
  const pick = useStableCallback(onPick);
  if (songs.length === 0) return null;
  return (
    <View>
      <View className="min-h-6 flex-row items-center justify-between">
        <Text role="heading" aria-level={3} variant="detail" weight="medium" tone="muted">
          {heading}
        </Text>
        {isSearching && <ActivityIndicator aria-label="Searching" color={colors.brand.DEFAULT} />}
      </View>
      {songs.slice(0, count).map((song) => {
        const lists = twinsOf(song, listed).map((twin) => twin.list);
        const listedOn = lists.find((other) => other === list) ?? lists[0];
        return <Offer key={song.id} song={song} list={list} listedOn={listedOn} onPick={pick} />;
      })}
      {songs.length > count && (
        <TextLink label="Show more" aria-label={`Show more: ${heading}`} onPress={() => setCount(count + PAGE_SIZE)} />
      )}
    </View>
  );
}
