import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {escapeFormula, unescapeFormula} from './formulas';

describe('escapeFormula', () => {
  it('is reversible and never leaves a formula character first', () => {
    fc.assert(
      fc.property(
        fc.string({unit: fc.constantFrom(..."'=+-@＝\ta1")}),
        text => {
          expect(escapeFormula(text)).not.toMatch(/^[=+\-@＝\t]/);
          expect(unescapeFormula(escapeFormula(text))).toBe(text);
        },
      ),
      {seed: 1, numRuns: 2000},
    );
  });
});
