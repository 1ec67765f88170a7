module.exports = require('../client/metro.base').createMetroConfig(__dirname);
