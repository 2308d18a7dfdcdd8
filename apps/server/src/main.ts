import { program } from 'commander';
import { backUp, restore } from './commands/backup';
import { appointCurator } from './commands/curator';
import { startServer } from './commands/serve';
import { safeToLog } from './lib/problems';

program
  .name('junk-journal')
  .description('The server of Digital Junk Journal.')
  .addHelpText(
    'after',
    '\nSettings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL and others.',
  );

program
  .command('serve', { isDefault: true })
  .description('serve the app, the admin area and the API (the default)')
  .argument('[command]')
  .usage(' ')
  .action((unknown?: string) =>
    unknown ? program.error(`There is no command "${unknown}". See --help.`) : startServer(),
  );

program
  .command('curator')
  .description('make an existing account a curator')
  .argument('<e-mail>')
  .option('--remove', 'take the role away')
  .action(appointCurator);

program
  .command('backup')
  .description('write the database and all pictures to one new file')
  .argument('<file>')
  .action(backUp);

program
  .command('restore')
  .description('replace the data with a back-up, after saving what is there')
  .argument('<file>')
  .action(restore);

await program.parseAsync().catch((error: unknown) => program.error(safeToLog(error).message));
