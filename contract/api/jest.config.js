const { projects } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/contract'],
  moduleNameMapper: projects[0].moduleNameMapper,
  // Covers starting and seeding the real server.
  testTimeout: 120_000,
};
