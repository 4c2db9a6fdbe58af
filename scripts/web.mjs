import { serveDist } from './server.mjs';

// A browser keeps one journal for each address, so another port would look like an empty one.
const PORT = 8470;

try {
  const { url } = await serveDist(PORT);
  console.log(`Whisky Journal is at ${url} (Ctrl+C stops it)`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${PORT} is in use. Your journal belongs to that port, so free it and try again.`,
  );
  process.exitCode = 1;
}
