// Expo watches only the workspaces by default, which would miss changes to the app's source.

const { getDefaultConfig } = require('expo/metro-config')
const path = require('node:path')

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, '..')]

module.exports = config
