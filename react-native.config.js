const path = require('node:path')

module.exports = {
  dependencies: {
    'audio-engine': { root: path.join(__dirname, 'modules/audio-engine') },
    'street-lookup': { root: path.join(__dirname, 'modules/street-lookup') },
  },
}
