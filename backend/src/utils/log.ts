import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** A log on a full disk must not end the server. */
function standardOutput(): DestinationStream {
  return pino.destination({ dest: 1, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => {});
}

export function createLog(level: LevelWithSilent, destination = standardOutput()): Logger {
  return pino({ level, base: null, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}

/** Logs the kind and place of a fault, without its message: a database's can quote a row. */
export function logFault(log: Logger, fault: unknown, during: string): void {
  const error = (fault instanceof Error ? fault : new Error()) as NodeJS.ErrnoException;
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm);
  log.error({ fault: { name: error.name, code: error.code, frames } }, `Fault during ${during}`);
}
