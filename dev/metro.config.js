const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The Python environment has more files than a watcher can follow.
config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.venv|media)\/.*/].flat();

module.exports = config;
