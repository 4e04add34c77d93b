import fc from 'fast-check';
import { v5 as createNameUuid } from 'uuid';

import { deriveUuid } from '@/core/text/deriveUuid';

import { PROPERTY_OPTIONS } from '../support/properties';

test('a derived id equals the version 5 UUID of its text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      expect(deriveUuid(text, createNameUuid.URL)).toBe(createNameUuid(text, createNameUuid.URL));
    }),
    PROPERTY_OPTIONS,
  );
});
