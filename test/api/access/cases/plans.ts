const allows = 'owner and providers';
const song = { title: 'At Last', artist: 'Etta James', durationMs: 180_000, note: 'Fade at 2:10' };

function casesFor(part, body) {
  async function existing({ client, event }) {
    return { params: { itemId: (await client.ok.post(`/events/${event.id}/${part}`, body)).id } };
  }
  return {
    [`POST /events/:id/${part}`]: { allows, request: () => ({ body }) },
    [`PATCH /events/:id/${part}/:itemId`]: { allows, request: async (given) => ({ ...(await existing(given)), body }) },
    [`DELETE /events/:id/${part}/:itemId`]: { allows, request: existing },
  };
}

export default {
  ...casesFor('songs', { ...song, list: 'must' }),
  ...casesFor('dedications', { fromName: 'Maya', toName: 'Nana', message: 'For every Sunday' }),
  ...casesFor('timeline', { title: 'Toasts', time: '19:30', durationMin: 20, notes: 'Two microphones' }),
  'POST /events/:id/songs/batch': { allows, request: () => ({ body: { list: 'love', songs: [song] } }) },
};
