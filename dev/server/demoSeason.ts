import type { Role } from '@dancecard/domain/accounts';
import type { Package } from '@dancecard/domain/business';
import type { EventFields } from '@dancecard/domain/events';
import type { NewPayment } from '@dancecard/domain/payments';
import type { StatusMove } from '@dancecard/domain/status';

export interface Person {
  email: string;
  name: string;
  role: Role;
}

const client = (name: string): Person => ({
  name,
  email: `${name.split(' ')[0]!.toLowerCase()}@dancecard.test`,
  role: 'client',
});

export const DJ: Person = { name: 'Nina Owens', email: 'dj@dancecard.test', role: 'provider' };
const MAYA = client('Maya Ortiz');
const PRIYA = client('Priya Nair');
const GRANT = client('Grant Holloway');

export const TEST_LOGINS = [MAYA, DJ, PRIYA, GRANT];

export const BUSINESS = {
  businessName: 'Night Owl DJs',
  venmoHandle: '@Night-Owl-DJs-Demo',
  zelleInstructions: 'Send to (512) 555-0100, Night Owl DJs. Put your event date in the memo.',
  cashNote: 'Hand it to Nina at your planning meeting, or before the doors open.',
};

export interface DemoBooking {
  client: Person;
  /** From today. Further than a week away, the date moves on to a Saturday. */
  inDays: number;
  bookedDaysAgo: number;
  event: Pick<EventFields, 'name' | 'type' | 'venueName' | 'venueAddress' | 'guestCount'> & Partial<EventFields>;
  tier: Package['tier'];
  /** The deposit, then the balance. */
  payments?: [NewPayment['method'], 'confirmed' | 'pending'][];
  moves?: StatusMove[];
  plan?: 'wedding' | 'party';
  /** Turn by turn, starting with the DJ. The last one is unread. */
  chat?: string[];
}

const confirmed = { status: 'confirmed' } as const;
const at = (venueName: string, street: string): Pick<EventFields, 'venueName' | 'venueAddress'> => ({
  venueName,
  venueAddress: `${street}, Austin, TX`,
});

export const SEASON: DemoBooking[] = [
  {
    client: MAYA,
    inDays: 150,
    bookedDaysAgo: 40,
    tier: 'golden',
    event: {
      name: 'Maya & Jordan',
      type: 'wedding',
      ...at('Oak Barn', '4100 Old Mill Road'),
      guestCount: 150,
      startTime: '18:30',
      endTime: '00:30',
      requirements: 'Two wireless microphones for toasts. Outdoor music ends at 10 PM.',
    },
    payments: [['zelle', 'confirmed']],
    moves: [confirmed],
    plan: 'wedding',
    chat: [
      'You’re confirmed! Is there power near the ceremony lawn?',
      'Yes, two outlets by the arch.',
      'Perfect. Add any last must-plays whenever you’re ready.',
    ],
  },
  {
    client: MAYA,
    inDays: 235,
    bookedDaysAgo: 2,
    tier: 'silver',
    event: {
      name: 'Dad’s 60th',
      type: 'birthday',
      ...at('Lakeside Pavilion', '18 Shoreline Drive'),
      guestCount: 60,
      endTime: '22:00',
    },
  },
  {
    client: GRANT,
    inDays: 1,
    bookedDaysAgo: 75,
    tier: 'diamond',
    event: {
      name: 'Acme team party',
      type: 'corporate',
      ...at('The Foundry', '900 East Fifth Street'),
      guestCount: 320,
      requirements: 'Clean edits only. Load in through the alley door.',
    },
    payments: [
      ['zelle', 'confirmed'],
      ['zelle', 'confirmed'],
    ],
    moves: [confirmed],
    plan: 'party',
    chat: ['All set for the party. I’ll be there by four.', 'Great. The awards may run ten minutes long.'],
  },
  {
    client: PRIYA,
    inDays: 28,
    bookedDaysAgo: 55,
    tier: 'silver',
    event: {
      name: 'Priya’s 30th',
      type: 'birthday',
      ...at('Skyline Rooftop', '77 Rainey Street'),
      guestCount: 80,
      startTime: '20:00',
      endTime: '00:00',
    },
    payments: [
      ['venmo', 'confirmed'],
      ['zelle', 'pending'],
    ],
    moves: [confirmed],
    chat: ['Your date is booked. Happy early birthday!', 'Thank you! I just sent the rest by Zelle.'],
  },
  {
    client: client('Lena Fischer'),
    inDays: 130,
    bookedDaysAgo: 1,
    tier: 'golden',
    event: { name: 'Lena & Sam', type: 'wedding', ...at('Juniper Hall', '12 Cedar Lane'), guestCount: 110 },
    payments: [['venmo', 'confirmed']],
  },
  {
    client: client('Ana Souza'),
    inDays: 160,
    bookedDaysAgo: 20,
    tier: 'diamond',
    event: { name: 'Ana & Theo', type: 'wedding', ...at('Villa Serena', '2 Vineyard Way'), guestCount: 220 },
    payments: [['cash', 'confirmed']],
    moves: [confirmed],
  },
  {
    client: GRANT,
    inDays: 70,
    bookedDaysAgo: 6,
    tier: 'golden',
    event: {
      name: 'Acme sales kickoff',
      type: 'corporate',
      ...at('Harbor Hotel', '500 Congress Avenue'),
      guestCount: 140,
    },
    payments: [['zelle', 'confirmed']],
    moves: [{ status: 'declined', reason: 'The hotel only allows its own sound crew. Sorry!' }],
  },
  {
    client: client('Owen Park'),
    inDays: 95,
    bookedDaysAgo: 30,
    tier: 'silver',
    event: {
      name: 'Class reunion',
      type: 'other',
      ...at('Westlake Gym', '3 School Road'),
      guestCount: 90,
      endTime: '22:00',
    },
    moves: [{ status: 'cancelled' }],
  },
  {
    client: PRIYA,
    inDays: -45,
    bookedDaysAgo: 160,
    tier: 'golden',
    event: { name: 'Asha & Rohan', type: 'wedding', ...at('Lotus Gardens', '61 Creek Bend'), guestCount: 260 },
    payments: [
      ['zelle', 'confirmed'],
      ['cash', 'confirmed'],
    ],
    moves: [confirmed, { status: 'completed' }],
    plan: 'party',
  },
];
