export const SEARCH_ENGINE_IDS = ['duckDuckGo', 'google', 'bing', 'brave', 'ecosia'] as const;

export type SearchEngineId = (typeof SEARCH_ENGINE_IDS)[number];

/** The percent-encoded query follows `queryUrlPrefix`. */
export const SEARCH_ENGINES: Record<SearchEngineId, { name: string; queryUrlPrefix: string }> = {
  duckDuckGo: { name: 'DuckDuckGo', queryUrlPrefix: 'https://duckduckgo.com/?q=' },
  google: { name: 'Google', queryUrlPrefix: 'https://www.google.com/search?q=' },
  bing: { name: 'Bing', queryUrlPrefix: 'https://www.bing.com/search?q=' },
  brave: { name: 'Brave Search', queryUrlPrefix: 'https://search.brave.com/search?q=' },
  ecosia: { name: 'Ecosia', queryUrlPrefix: 'https://www.ecosia.org/search?q=' },
};
