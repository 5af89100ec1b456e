#!/usr/bin/env node
import './tuning';
import { program } from 'commander';
import manifest from '../../package.json';
import { backupCommand } from './commands/backup';
import { resetPasswordCommand } from './commands/resetPassword';
import { restoreCommand } from './commands/restore';
import { serveCommand } from './commands/serve';
import { readConfig, settingsHelp } from './config';
import { OperatorError } from './operatorError';

const config = () => readConfig(process.env);

program
  .name('pilotlight')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('See pilotlight --help.')
  .addHelpText('after', `\nSettings, from the environment:\n${settingsHelp}`);

program
  .command('serve')
  .description('run the server (the default)')
  .action(() => serveCommand(config()));

program
  .command('backup [file]')
  .description('write a backup, even while the server runs')
  .action((file?: string) => backupCommand(config(), file));

program
  .command('restore <file>')
  .description('load a backup into either kind of database')
  .option('--replace', 'back up the present data, then overwrite it')
  .action((file: string, options: { replace?: boolean }) =>
    restoreCommand(config(), file, options),
  );

program
  .command('reset-password <email>')
  .description('give a person a new password, and sign their devices out')
  .action((email: string) => resetPasswordCommand(config(), email));

// Not commander's default command, which would take a mistyped command for its argument.
const words = process.argv.slice(2);
try {
  await program.parseAsync(words.length ? words : ['serve'], { from: 'user' });
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
