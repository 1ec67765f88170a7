import { launchDevServer } from './launch';

const { server } = await launchDevServer();
console.log(`Nightjar dev server: ${server.origin}`);
