import { launch } from './launch';

const { server } = await launch();
console.log(`Nightjar dev server: ${server.origin}`);
