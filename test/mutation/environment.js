const { TestEnvironment } = require('jest-environment-node');

/** Skips the rest of a file once a test has failed, since one failure is enough to catch a mutant. */
module.exports = class extends TestEnvironment {
  failed = false;

  handleTestEvent({ name, test }) {
    if (name === 'test_done') this.failed ||= test.errors.length > 0;
    if (name === 'test_start' && this.failed) test.mode = 'skip';
  }
};
