// These tests read the output of `expo export` and `expo prebuild`; see `npm run test:build`.
module.exports = { rootDir: '../..', roots: ['<rootDir>/test/build'] }
