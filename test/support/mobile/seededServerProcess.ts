import { seedDatabase } from '../../../dev/seed/seedDatabase';
import { startTestServer } from '../testServer';

// Forked by Jest, whose React Native environment cannot load the server.
const server = await startTestServer();
await seedDatabase(server, 'UTC');
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send(server.url);
