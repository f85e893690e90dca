import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): null {
  // A lock that was refused, as a browser may, can't be released either.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
