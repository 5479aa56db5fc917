import { program } from 'commander';
import { OperatorError, readConfig } from '@/lib/config';

program
  .name('merchant-payments')
  .command('serve')
  .description('run the API, chat, jobs and web app')
  .action(async () => {
    const { createServer } = await import('@/server/server');
    const { runUntilSignalled } = await import('@/server/lifetime');
    const server = await createServer(readConfig(process.env));
    runUntilSignalled(server.context.log, server.close);
    await server.listen();
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
