import type { SongList } from '@dancecard/domain/music';

/** Songs are search queries. */
export interface DemoPlan {
  songs: Record<SongList, string[]>;
  moments: [time: string, minutes: number, title: string, song?: string, notes?: string][];
  dedications: [from: string, to: string, message: string, song: string][];
}

export const PLANS: Record<'wedding' | 'party', DemoPlan> = {
  wedding: {
    songs: {
      must: [
        'at last etta james',
        'september earth wind',
        'shut up and dance',
        'dancing queen',
        'crazy in love',
        'suavemente',
        'levitating',
        'my girl temptations',
      ],
      love: ['signed sealed delivered', 'valerie amy winehouse', 'mr brightside', 'vivir mi vida', 'lovely day'],
      dnp: ['chicken dance', 'macarena', 'ymca'],
    },
    moments: [
      ['18:30', 10, 'Grand Entrance', 'crazy in love'],
      ['19:00', 5, 'First Dance', 'at last etta james', 'Fade at 2:10, then invite everyone up.'],
      ['19:30', 25, 'Toasts', undefined, 'Two microphones at the head table.'],
      ['19:50', 10, 'Cake Cutting'],
      ['00:20', 5, 'Last Dance', 'september earth wind'],
    ],
    dedications: [['Dad', 'Maya', 'You’ll always be my girl.', 'my girl temptations']],
  },
  party: {
    songs: {
      must: ['uptown funk', 'celebration kool', 'dont stop believin', 'i gotta feeling'],
      love: ['get lucky', 'superstition', 'hey ya'],
      dnp: ['cha cha slide'],
    },
    moments: [
      ['18:00', 60, 'Doors and drinks', undefined, 'Background level.'],
      ['19:30', 20, 'Speeches', 'celebration kool', 'Walk-up music for each speaker.'],
      ['22:55', 5, 'Last Dance', 'dont stop believin'],
    ],
    dedications: [],
  },
};
