import { shell } from './shell';

const server = shell({
  stdio: ['ignore', 'inherit', 'inherit'],
})`tsx watch --clear-screen=false apps/server/src/main.ts`;
await shell`pnpm --filter @junk-journal/mobile run dev`;
server.kill();
