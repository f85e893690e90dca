export default {
  'GET /songs/search': { allows: 'users', request: () => ({ query: { q: 'september' } }) },
  'GET /songs/ideas': { allows: 'users', request: () => ({ query: { for: 'first-dance' } }) },
  'GET /covers/:number.svg': { allows: 'anyone', request: () => ({ params: { number: '7' } }) },
};
