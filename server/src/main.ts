import { createServer } from './createServer';
import { parseConfig } from './parseConfig';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer(config, process.stdout);
  await server
    .listen({ host: config.HOST, port: config.PORT })
    .catch((error: Error) => {
      throw new Error(
        `Cannot listen on HOST ${config.HOST} and PORT ${config.PORT}: ${error.message}`,
      );
    });
  // Lets requests in flight finish during a deployment.
  process.once('SIGTERM', () => server.close());
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
