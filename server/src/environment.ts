import { parseConfig, type Config } from './infrastructure/config';

/** Exits with status 1, naming each missing or invalid variable, unless the configuration is complete. */
export function loadConfigOrExit(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
