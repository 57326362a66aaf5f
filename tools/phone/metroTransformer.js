const upstream = require('@react-native/metro-babel-transformer');

/** Gives `import source from './file.lua?raw'` the file's text, as Vite does. */
module.exports = {
  ...upstream,
  transform: (file) =>
    upstream.transform(
      file.filename.endsWith('.lua')
        ? { ...file, src: `export default ${JSON.stringify(file.src)};` }
        : file,
    ),
};
