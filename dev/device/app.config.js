module.exports = { ...require('../app.config.js'), platforms: ['ios', 'android'] };
