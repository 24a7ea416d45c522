import { serve } from './serve.mjs';

// A browser keeps a journal per address, so a busy port is an error: another port would look like lost trips.
const port = Number(process.env.PORT ?? 8737);
try {
  console.log(`Trip Journal is at ${(await serve('dist', port)).url}`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(`Port ${port} is in use. Stop what is using it, or set PORT. Each port has a journal of its own.`);
  process.exitCode = 1;
}
