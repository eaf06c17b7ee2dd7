import type { Progress } from '../domain/types/progress';

/** Increment when `Progress` or a reducer changes. Older snapshots are rebuilt from the log. */
export const SNAPSHOT_VERSION = 1;

/** Returns a hexadecimal digest of `text`. */
export type DigestFunction = (text: string) => Promise<string>;

async function createHeader(body: string, digestText: DigestFunction): Promise<string> {
  return `${SNAPSHOT_VERSION} ${await digestText(body)}`;
}

export async function encodeSnapshot(
  progress: Progress,
  digestText: DigestFunction,
): Promise<string> {
  const body = JSON.stringify(progress);
  return `${await createHeader(body, digestText)}\n${body}`;
}

/**
 * Returns undefined for a corrupt or outdated snapshot. The digest proves that the body is what
 * `encodeSnapshot` wrote, which is both stricter and faster than validating each field.
 */
export async function decodeSnapshot(
  text: string,
  digestText: DigestFunction,
): Promise<Progress | undefined> {
  const [header, body = ''] = text.split('\n');
  const isIntact = header === (await createHeader(body, digestText));
  return isIntact ? (JSON.parse(body) as Progress) : undefined;
}
