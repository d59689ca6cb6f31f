// NativeWind runs the Tailwind CLI, which reads the config from the working directory.
module.exports = require('../../mobile/tailwind.config');
