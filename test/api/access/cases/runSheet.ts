export default {
  'GET /events/:id/run-sheet.pdf': { allows: 'owner and providers' },
};
