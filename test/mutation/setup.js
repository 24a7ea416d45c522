jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AppState: { addEventListener: () => ({ remove() {} }) },
}));
// Node has crypto.getRandomValues of its own.
jest.mock('react-native-get-random-values', () => ({}));

// A property gets a few runs, whatever number it asks for. Nobody reads a mutant's counterexample, so it is not shrunk.
jest.mock('fast-check', () => {
  const fc = jest.requireActual('fast-check');
  return { ...fc, assert: (property, options) => fc.assert(property, { ...options, numRuns: 8, endOnFailure: true }) };
});
