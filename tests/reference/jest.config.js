const { createNodeProject } = require('../../frontend/jest/projects');

module.exports = createNodeProject('reference', ['tests/reference']);
