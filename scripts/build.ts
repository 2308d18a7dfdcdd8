import { shell } from './shell';

console.log('Building what has changed. The first build takes a minute or two.');
const { exitCode } = await shell`turbo run build`;
process.exitCode = exitCode ?? 1;
