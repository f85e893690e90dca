import { startTestServer } from './testServer';

const server = await startTestServer({ databaseUrl: process.argv[2] });
process.once('disconnect', () => server.stop().finally(() => process.exit()));
process.send(server.url);
