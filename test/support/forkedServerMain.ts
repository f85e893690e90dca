import { startTestServer } from './testServer';

const server = await startTestServer({ databaseUrl: process.argv[2] });
process.once('disconnect', () => server.stop().finally(() => process.exit()));
process.on('message', () => process.send(process.resourceUsage().maxRSS));
process.send(server.url);
