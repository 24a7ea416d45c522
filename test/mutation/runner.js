// Stryker names the tests that reach a mutant, but Jest would still load every file, and go on after a failure.
const { default: TestRunner } = require('jest-runner');

/** The names of each file's tests, once this process has run it. */
const namesIn = new Map();
/** The files that have caught a mutant, the latest last. Neighbouring mutants tend to fall to the same file. */
const catchers = [];

module.exports = class extends TestRunner {
  constructor(globalConfig, context) {
    super(globalConfig, context);
    this.wanted = new RegExp(globalConfig.testNamePattern ?? '', 'i');
    this.on('test-file-success', ([{ path }, { testResults, numFailingTests, testExecError }]) => {
      if (testExecError) return;
      namesIn.set(
        path,
        testResults.map(({ fullName }) => fullName),
      );
      if (numFailingTests === 0) return;
      catchers.push(path);
      this.caught = true;
    });
  }

  async runTests(files, watcher, options) {
    const needed = files.filter(({ path }) => namesIn.get(path)?.some((name) => this.wanted.test(name)) ?? true);
    for (const file of needed.sort((a, b) => catchers.lastIndexOf(b.path) - catchers.lastIndexOf(a.path))) {
      if (this.caught) return;
      await super.runTests([file], watcher, options);
    }
  }
};
