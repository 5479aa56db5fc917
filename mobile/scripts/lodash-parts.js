// All that the dropdown and the date picker take from lodash's index, which Metro would otherwise bundle whole.
exports.debounce = require('lodash/debounce');
exports.isEqual = require('lodash/isEqual');
