const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

/** The path of a data set that is not part of this repository, or null where it is absent and its tests are skipped. */
exports.outsideData = (name) => {
  const path = resolve(process.env.TRIP_JOURNAL_DATA ?? '../shared/data', name);
  return existsSync(path) ? path : null;
};
