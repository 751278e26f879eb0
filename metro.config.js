const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/**
 * Metro resolves `zod` to its ES modules, but the subpaths that the MCP SDK imports, such as `zod/v4`, by their `main`
 * field to CommonJS. That would bundle zod twice.
 */
function resolveRequest(context, moduleName, platform) {
  const mainFields = moduleName.startsWith('zod/') ? ['module'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
