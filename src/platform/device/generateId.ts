import { getRandomValues } from 'expo-crypto';
import { v7 as createUuid } from 'uuid';

// Orders the ids that are generated within one millisecond.
let sequenceNumber = 0;

export function generateId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)), seq: sequenceNumber++ });
}
