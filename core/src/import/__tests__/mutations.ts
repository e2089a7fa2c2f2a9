import fc from 'fast-check';

/** Generates one of `samples` with a few spans replaced by one of `fragments` or by arbitrary text. */
export function createMutationArbitrary(
  samples: readonly string[],
  fragments: readonly string[],
): fc.Arbitrary<string> {
  const fragment = fc.oneof(
    fc.constantFrom(...fragments),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'",;\t|\n\r\0\ud800-.:/()@%+x 0199eW') }),
  );
  const edit = fc.tuple(fc.noBias(fc.nat(10_000)), fc.nat(6), fragment);
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(edit, { maxLength: 5 }))
    .map(([sample, edits]) =>
      edits.reduce((text, [position, length, inserted]) => {
        const index = position % (text.length + 1);
        return text.slice(0, index) + inserted + text.slice(index + length);
      }, sample),
    );
}
