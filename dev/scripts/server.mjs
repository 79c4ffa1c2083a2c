// Runs its arguments in server/ with the virtual environment and development settings.
import { runServerCommand } from './environment.mjs';

runServerCommand(process.argv.slice(2));
