import { startRealBackend } from './support/real-backend';
import { runCommand } from './support/run-command';
import { runDevelopment } from './support/run-development';

runCommand(() => runDevelopment(startRealBackend));
