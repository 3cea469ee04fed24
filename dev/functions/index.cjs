// CommonJS, because an ES module cannot export a computed set of names.
const { createFunctions } = require('../../functions/src/createFunctions.js');
const { createDevDependencies } = require('../serverDependencies.js');

module.exports = createFunctions(createDevDependencies());
