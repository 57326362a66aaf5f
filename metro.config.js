const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

/** As in Vite. Bare `three` would add the WebGL renderer and a second copy of the core. */
const requestFor = (name) => (name === 'three' ? 'three/webgpu' : name.replace(/\?raw$/, ''));

module.exports = mergeConfig(defaults, {
  resolver: {
    sourceExts: [...defaults.resolver.sourceExts, 'lua'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, requestFor(name), platform),
  },
  transformer: { babelTransformerPath: require.resolve('./tools/phone/metroTransformer') },
});
