/** Gives `import source from './file.lua?raw'` the file's text, as Vite does. */
module.exports = { process: (text) => ({ code: `module.exports = ${JSON.stringify(text)};` }) };
