import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { decodeBuffer } from 'encoding-sniffer';

/** Returns no variables if `path` does not exist. Accepts the UTF-16 that Windows PowerShell writes. */
export function readEnvFile(path: string): Record<string, string> {
  return existsSync(path)
    ? parse(decodeBuffer(readFileSync(path), { defaultEncoding: 'utf-8' }))
    : {};
}
