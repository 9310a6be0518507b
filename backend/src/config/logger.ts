import { createLogger, format, transports, type Logger } from 'winston';
import { withoutQuery } from '../db/errors';

export type { Logger };

export function createConsoleLogger(): Logger {
  return createLogger({
    format: format.combine(
      format.timestamp(),
      format.printf(({ timestamp, level, message }) => [timestamp, level, message].join(' ')),
    ),
    transports: [new transports.Console({ stderrLevels: ['error'] })],
  });
}

/** The one way to log an error, because a failed query's own text holds what members wrote. */
export function logFailure(logger: Logger, activity: string, error: unknown): void {
  const cause = withoutQuery(error);
  logger.error(`${activity} failed: ${cause instanceof Error ? cause.stack : String(cause)}`);
}
