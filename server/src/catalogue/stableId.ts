import { hash } from 'node:crypto';

/** A UUID (version 8) that depends on the text alone. */
export function stableId(text: string): string {
  return hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
