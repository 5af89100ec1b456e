// Loaded into the database's thread. Counts its fsync calls, and fails its disk on request.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');
const { getEnvironmentData } = require('node:worker_threads');

const { fsyncs, isFull, failsToSync } = getEnvironmentData('disk');
const { fsyncSync, writeSync } = fs;
const failure = code => Object.assign(new Error(code), { code });

fs.fsyncSync = fd => {
  if (failsToSync[0]) throw failure('EIO');
  fsyncs[0]++;
  return fsyncSync(fd);
};
fs.writeSync = (...args) => {
  if (isFull[0]) throw failure('ENOSPC');
  return writeSync(...args);
};
syncBuiltinESMExports();
