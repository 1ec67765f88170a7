module.exports = require('../client/app.config');
